package licence

import "slices"

var europeanCombinations = []combination{{held: []string{"CE", "D"}, implies: "DE"}}

// europeanBusClasses and europeanMotorcycleClasses are the same in the EU and GB.
var (
	europeanBusClasses = []definition{
		define("DE", "D+E", "Bus or coach with a trailer", "D", "D1E"),
		define("D", "D", "Bus or coach", "D1"),
		define("D1E", "D1+E", "Minibus with a trailer", "D1", "BE"),
		define("D1", "D1", "Minibus", "B"),
	}
	europeanMotorcycleClasses = []definition{
		define("A", "A", "Any motorcycle", "A2"),
		define("A2", "A2", "Motorcycle up to 35 kW", "A1"),
		define("A1", "A1", "Motorcycle up to 125 cc", "AM"),
		define("AM", "AM", "Moped"),
	}
)

func newEuropeanTable(goodsClasses ...definition) table {
	return table{
		definitions:  slices.Concat(goodsClasses, europeanBusClasses, europeanMotorcycleClasses),
		combinations: europeanCombinations,
	}
}

var classTables = map[string]table{
	"US": newTable(
		define("A", "CDL A", "Tractor-trailer and other combinations", "B"),
		define("B", "CDL B", "Straight truck or bus", "C"),
		define("C", "CDL C", "Small passenger or hazmat vehicle", "NON_CDL"),
		define("NON_CDL", "Non-CDL", "Car, van or light truck"),
	),
	"CA": newTable(
		define("1", "Class 1", "Semi-trailer truck", "2", "3"),
		define("2", "Class 2", "Bus", "4"),
		define("3", "Class 3", "Heavy truck", "5"),
		define("4", "Class 4", "Taxi or small bus", "5"),
		define("5", "Class 5", "Car or light truck"),
		define("6", "Class 6", "Motorcycle"),
	),
	ontarioJurisdiction: newTable(
		define("A", "Class A", "Tractor-trailer", "D"),
		define("B", "Class B", "School bus", "C", "E"),
		define("C", "Class C", "Bus", "D", "F"),
		define("D", "Class D", "Heavy truck", "G"),
		define("E", "Class E", "Small school bus", "F"),
		define("F", "Class F", "Small bus or ambulance", "G"),
		define("G", "Class G", "Car, van or small truck"),
		define("M", "Class M", "Motorcycle"),
	),
	euJurisdiction: newEuropeanTable(
		define("CE", "C+E", "Articulated truck", "C", "C1E"),
		define("C", "C", "Rigid truck", "C1"),
		define("C1E", "C1+E", "Truck up to 7.5 t with a trailer", "C1", "BE"),
		define("C1", "C1", "Truck up to 7.5 t", "B"),
		define("BE", "B+E", "Car or van with a trailer", "B"),
		define("B", "B", "Car or van"),
	),
	"GB": newEuropeanTable(
		define("CE", "C+E", "Class 1: articulated lorry", "C", "C1E"),
		define("C", "C", "Class 2: rigid lorry", "C1"),
		define("C1E", "C1+E", "7.5 t lorry with a trailer", "C1", "BE"),
		define("C1", "C1", "7.5 t lorry", "B"),
		define("BE", "B+E", "Car or van with a trailer", "B"),
		define("B", "B", "Car or van", "BE"),
	),
	"AU": newTable(
		define("MC", "MC", "Multi combination", "HC"),
		define("HC", "HC", "Heavy combination", "HR"),
		define("HR", "HR", "Heavy rigid", "MR"),
		define("MR", "MR", "Medium rigid", "LR"),
		define("LR", "LR", "Light rigid", "C"),
		define("C", "C", "Car"),
		define("R", "R", "Motorcycle"),
	),
	"NZ": newTable(
		define("5", "Class 5", "Heavy combination", "4", "3"),
		define("4", "Class 4", "Heavy rigid", "2"),
		define("3", "Class 3", "Medium combination", "2"),
		define("2", "Class 2", "Medium rigid", "1"),
		define("1", "Class 1", "Car or light vehicle"),
		define("6", "Class 6", "Motorcycle"),
	),
	"IN": newTable(
		define("TRANSPORT", "Transport", "Goods or passenger vehicle", "LMV"),
		define("LMV", "LMV", "Light motor vehicle"),
		define("MCWG", "MCWG", "Motorcycle with gear", "MCWOG"),
		define("MCWOG", "MCWOG", "Motorcycle without gear"),
	),
	"PK": newTable(
		define("HTV", "HTV", "Heavy transport vehicle"),
		define("LTV", "LTV", "Light transport vehicle"),
		define("MOTOR_CAR", "Motor car", ""),
		define("MOTORCYCLE", "Motorcycle", ""),
	),
	"AE": newTable(
		define("HEAVY_TRUCK", "Heavy truck", ""),
		define("HEAVY_BUS", "Heavy bus", ""),
		define("LIGHT_BUS", "Light bus", ""),
		define("LIGHT_VEHICLE", "Light vehicle", ""),
		define("MOTORCYCLE", "Motorcycle", ""),
	),
	"ZA": newTable(
		define("EC", "EC", "Code 14: heavy combination", "EC1", "C"),
		define("EC1", "EC1", "Truck up to 16 t with a trailer", "C1", "EB"),
		define("C", "C", "Truck or bus over 16 t", "C1"),
		define("C1", "C1", "Code 10: truck or bus up to 16 t", "B"),
		define("EB", "EB", "Car or van with a trailer", "B"),
		define("B", "B", "Code 8: car or van"),
		define("A", "A", "Any motorcycle", "A1"),
		define("A1", "A1", "Motorcycle up to 125 cc"),
	),
}
