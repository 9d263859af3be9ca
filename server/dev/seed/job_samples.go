package seed

import (
	"time"

	"highbeam/server/internal/model"
)

type jobSample struct {
	businessName    string
	age             time.Duration
	closingDayCount int
	payMin, payMax  int64
	job             model.Job
}

var jobSamples = []jobSample{
	{"Pennine Freight", 2 * time.Hour, 21, 4600000, 5200000, model.Job{
		Title: "Class 1 night trunker", JobType: "full_time", VehicleType: "articulated_truck", PayPeriod: "year",
		RequiredClass: "GB:CE", RequiredCredentials: []string{"GB:CPC"}, RequiredYears: 2,
		HomeTime: "daily", Shift: "nights", OpeningCount: 5, ViewCount: 212,
		Description: "Depot to depot between Leeds and Daventry, four nights on and four off. Trailer swaps only, no handballing. You keep the same unit, and breaks are paid.",
	}},
	{"Aire Coaches", 26 * time.Hour, 30, 1650, 1800, model.Job{
		Title: "Coach driver, day tours", JobType: "part_time", VehicleType: "coach", PayPeriod: "hour",
		RequiredClass: "GB:D", RequiredCredentials: []string{"GB:CPC"}, RequiredYears: 1,
		Shift: "days", OpeningCount: 2, ViewCount: 64,
		Description: "Day trips to Whitby, the Lakes and the Dales, two or three days a week. Uniform and meals are provided.",
	}},
	{"Northway Parcels", 2 * jobDayLength, 14, 14000, 14000, model.Job{
		Title: "Multi-drop van driver", JobType: "contract", VehicleType: "van", PayPeriod: "day",
		RequiredClass: "GB:B",
		HomeTime:      "daily", OpeningCount: 8, ViewCount: 340,
		Description: "About 110 stops a day on a fixed route. Van, fuel and insurance are ours, and you are paid every Friday.",
	}},
	{"Elbtor Spedition", 3 * jobDayLength, 40, 320000, 360000, model.Job{
		Title: "Containerfahrer (CE) für den Nahverkehr", JobType: "full_time", VehicleType: "articulated_truck", PayPeriod: "month",
		RequiredClass: "EU:CE", RequiredCredentials: []string{"EU:CODE_95"}, RequiredYears: 1,
		HomeTime: "daily", Shift: "days", OpeningCount: 3, ViewCount: 97,
		Description: "Containertransporte zwischen dem Hamburger Hafen und Kunden im Umkreis von 150 km. Fester Lkw, 30 Tage Urlaub.",
	}},
	{"Pennine Freight", 4 * jobDayLength, 12, 62000, 68000, model.Job{
		Title: "Class 2 day driver", JobType: "full_time", VehicleType: "rigid_truck", PayPeriod: "week",
		RequiredClass: "GB:C", RequiredCredentials: []string{"GB:MOFFETT"}, RequiredYears: 2,
		HomeTime: "daily", Shift: "days", OpeningCount: 1, ViewCount: 131,
		Description: "Building supplies to sites across West Yorkshire, six to eight drops a day, Monday to Friday. We can train you on the Moffett.",
	}},
	{"Pennine Freight", 5 * jobDayLength, 25, 5400000, 5800000, model.Job{
		Title: "ADR tanker driver", JobType: "full_time", VehicleType: "tanker", PayPeriod: "year",
		RequiredClass: "GB:CE", RequiredCredentials: []string{"GB:ADR"}, RequiredYears: 3,
		HomeTime: "weekly", Shift: "rotating", OpeningCount: 2, ViewCount: 88,
		Description: "Bulk liquids from the Humber to customers in the north. Two nights out a week, paid at £28 each.",
	}},
	{"Northway Parcels", 6 * jobDayLength, 18, 1450, 1575, model.Job{
		Title: "7.5 t home delivery driver", JobType: "full_time", VehicleType: "rigid_truck", PayPeriod: "hour",
		RequiredClass: "GB:C1",
		HomeTime:      "daily", Shift: "days", OpeningCount: 2, ViewCount: 156,
		Description: "Furniture and appliances with a driver's mate. Four days on and three off, with overtime when you want it.",
	}},
	{"Trinity Line Haul", 7 * jobDayLength, 45, 62, 70, model.Job{
		Title: "Regional CDL-A tanker driver", JobType: "full_time", VehicleType: "tanker", PayPeriod: "mile",
		RequiredClass: "US:A", RequiredCredentials: []string{"US:N"}, RequiredYears: 2,
		HomeTime: "weekly", OpeningCount: 6, ViewCount: 274,
		Description: "Texas, Oklahoma and Louisiana, about 2,400 miles a week. Home every weekend, with detention pay after one hour.",
	}},
	{"Rota Paulista", 8 * jobDayLength, 30, 9000, 14000, model.Job{
		Title: "Motorista executivo, São Paulo", JobType: "gig", VehicleType: "car", PayPeriod: "trip",
		RequiredClass: "BR:B", RequiredYears: 2,
		HomeTime: "daily", Shift: "flexible", OpeningCount: 10, ViewCount: 190,
		Description: "Traslados para Guarulhos e Congonhas com horário marcado. Você escolhe os dias em que trabalha.",
	}},
	{"Wattle Diesel Repairs", 9 * jobDayLength, 20, 4200, 4800, model.Job{
		Title: "Heavy recovery driver", JobType: "contract", VehicleType: "rigid_truck", PayPeriod: "hour",
		RequiredClass: "AU:HR", RequiredYears: 3,
		HomeTime: "daily", Shift: "rotating", OpeningCount: 1, ViewCount: 41,
		Description: "Recover trucks and buses across south-east Queensland, on call one week in three.",
	}},
	{"Ridings Driver Training", 10 * jobDayLength, 9, 18000, 20000, model.Job{
		Title: "Class 1 driving instructor", JobType: "part_time", VehicleType: "articulated_truck", PayPeriod: "day",
		RequiredClass: "GB:CE", RequiredYears: 5,
		HomeTime: "daily", Shift: "weekends", OpeningCount: 1, ViewCount: 58,
		Description: "Teach learners on our own test pad in York, on Saturdays and Sundays. We pay for your instructor course.",
	}},
	{"Pennine Freight", 30 * jobDayLength, -1, 2100, 2400, model.Job{
		Title: "Christmas relief driver", JobType: "gig", VehicleType: "articulated_truck", PayPeriod: "hour",
		RequiredClass: "GB:CE", RequiredYears: 1,
		HomeTime: "daily", Shift: "flexible", OpeningCount: 4, ViewCount: 305,
		Description: "Extra shifts on supermarket work over the peak. Pick the days that suit you.",
	}},
	{"Pennine Freight", 3 * time.Hour, 30, 1700, 1850, model.Job{
		Title: "Yard shunter, weekends", JobType: "part_time", VehicleType: "articulated_truck", PayPeriod: "hour", Status: "draft",
		RequiredClass: "GB:CE",
		HomeTime:      "daily", Shift: "weekends", OpeningCount: 1,
		Description: "Move trailers between the bays and the park at our Stourton depot.",
	}},
}
