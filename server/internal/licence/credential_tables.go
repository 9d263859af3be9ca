package licence

var (
	adrCredential            = define("ADR", "ADR", "Dangerous goods")
	tachographCredential     = define("TACHOGRAPH", "Tachograph card", "")
	dangerousGoodsCredential = define("DANGEROUS_GOODS", "Dangerous goods", "")
)

var credentialTables = map[string]table{
	"US": newTable(
		define("H", "Hazmat (H)", ""),
		define("N", "Tanker (N)", ""),
		define("X", "Hazmat and tanker (X)", "", "H", "N"),
		define("P", "Passenger (P)", ""),
		define("S", "School bus (S)", ""),
		define("T", "Doubles/triples (T)", ""),
		define("TWIC", "TWIC", "Port access card"),
	),
	"CA":                newTable(define("AIR_BRAKES", "Air brakes", ""), dangerousGoodsCredential),
	ontarioJurisdiction: newTable(define("Z", "Air brakes (Z)", "")),
	euJurisdiction: newTable(
		define("CODE_95", "Code 95", "Driver qualification"),
		adrCredential,
		tachographCredential,
	),
	"GB": newTable(
		define("CPC", "Driver CPC", "Driver qualification card"),
		adrCredential,
		tachographCredential,
		define("HIAB", "HIAB", "Lorry-mounted crane"),
		define("MOFFETT", "Moffett", "Lorry-mounted forklift"),
		define("TAXI_BADGE", "Taxi or private-hire badge", ""),
	),
	"AU": newTable(dangerousGoodsCredential, define("PASSENGER_AUTHORITY", "Passenger authority", "")),
	"NZ": newTable(
		define("D", "Dangerous goods (D)", ""),
		define("F", "Forklift (F)", ""),
		define("I", "Driving instructor (I)", ""),
		define("P", "Passenger (P)", ""),
		define("V", "Vehicle recovery (V)", ""),
	),
	"IN": newTable(
		define("HAZARDOUS_GOODS", "Hazardous goods", ""),
		define("PSV", "PSV badge", "Public service vehicle"),
	),
	"PK": newTable(define("PSV", "PSV", "Public service vehicle")),
	"AE": newTable(define("TAXI_PERMIT", "Taxi or limousine permit", "")),
	"ZA": newTable(
		define("PRDP_G", "PrDP G", "Goods"),
		define("PRDP_P", "PrDP P", "Passengers"),
		define("PRDP_D", "PrDP D", "Dangerous goods"),
	),
}
