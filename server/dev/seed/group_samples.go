package seed

import "time"

type groupSample struct {
	// city is empty for a global group.
	name, city, country, description string
	// members starts with the owner.
	members []string
	posts   []postSample
}

type postSample struct {
	author, body                  string
	age                           time.Duration
	likeCount                     int
	isLikedByTestDriver, hasImage bool
	// jobPageName is the business whose newest open job the post shares.
	jobPageName string
	replies     []replySample
}

type replySample struct{ author, body string }

var groupSamples = []groupSample{
	{
		name: "Yorkshire HGV Drivers", city: "Leeds", country: "GB",
		description: "Parking, closures, depots to avoid and who is hiring, from the M62 to the A1.",
		members:     []string{"Tomasz Kowal", "Amara Okafor", "Sam Moyo", "Priya Sandhu", "Joy Dlamini", "Callum Reid"},
		posts: []postSample{
			{
				author: "Tomasz Kowal", age: 12 * time.Minute, likeCount: 9, isLikedByTestDriver: true,
				body: "Lorry park at junction 25 is full already. Plenty of room two exits on, and the showers work.",
				replies: []replySample{
					{"Sam Moyo", "Just pulled in. About a dozen spaces left, and the café is open until ten."},
					{"Priya Sandhu", "Do they take fuel cards, or is it cash only?"},
					{"Tomasz Kowal", "Cards are fine. Ask for the meal voucher, it comes with the ticket."},
				},
			},
			{
				author: "Sam Moyo", age: 5 * time.Hour, likeCount: 4, jobPageName: "Pennine Freight",
				body: "I did two years here. The units are looked after and the planners listen.",
			},
			{
				author: "Priya Sandhu", age: 26 * time.Hour, likeCount: 6,
				body:    "First blind-side reverse into a tight bay today. Four shunts and no damage. I'm calling that a win.",
				replies: []replySample{{"Amara Okafor", "Get out and look as often as you like. Nobody good will rush you."}},
			},
		},
	},
	{
		name: "Night Shift", description: "For everyone who starts when the rest of the world parks up.",
		members: []string{"Sam Moyo", "Dwayne Carter", "Jack Tennant", "Amara Okafor", "Marek Nowak", "Thabo Nkosi", "Lena Vogt", "Tomasz Kowal"},
		posts: []postSample{
			{
				author: "Jack Tennant", age: 3 * time.Hour, likeCount: 11, hasImage: true,
				body:    "Sun is up and one hour to go. This is why I stay on nights.",
				replies: []replySample{{"Dwayne Carter", "Best office window there is."}},
			},
			{
				author: "Marek Nowak", age: 50 * time.Hour, likeCount: 3,
				body: "How do you sleep in the day when the yard next door starts at seven? Earplugs are not enough.",
			},
		},
	},
	{
		name: "Tanker and ADR Talk", description: "Dangerous goods: refresher courses, paperwork and loading procedures.",
		members: []string{"Amara Okafor", "Dwayne Carter", "Marek Nowak", "Sam Moyo"},
		posts: []postSample{{
			author: "Amara Okafor", age: 30 * time.Hour, likeCount: 4,
			body: "Check the date on your ADR card. Refresher courses round here are booking six weeks ahead.",
		}},
	},
	{
		name: "Bradford Bus and Coach", city: "Bradford", country: "GB", description: "Service, school and tour drivers in and around Bradford.",
		members: []string{"Joy Dlamini", "Priya Sandhu"},
		posts: []postSample{{
			author: "Joy Dlamini", age: 8 * time.Hour, likeCount: 2,
			body: "The coach bays behind the theatre are coned off all week. Drop off at the front and park at the retail park.",
		}},
	},
	{
		name: "Manchester Multi-Drop", city: "Manchester", country: "GB", description: "Van and 7.5 t drivers: loading bays, bus gates and rates.",
		members: []string{"Callum Reid"},
	},
	{
		name: "New Pass Drivers", description: "No question is too basic. Experienced drivers are welcome to answer.",
		members: []string{"Priya Sandhu", "Callum Reid", "Rosa Jiménez", "Jack Tennant", "Lena Vogt"},
		posts: []postSample{{
			author: "Lena Vogt", age: 20 * time.Hour, likeCount: 7,
			body: "Couple up in the same order every time. If someone interrupts you, start the checks again.",
		}},
	},
	{
		name: "Hamburg Hafen Fahrer", city: "Hamburg", country: "DE", description: "Wartezeiten an den Terminals, Sperrungen und Parkplätze.",
		members: []string{"Lena Vogt", "Marek Nowak"},
	},
	{
		name: "DFW Truckers", city: "Dallas", country: "US", description: "Scales, shippers and parking around Dallas and Fort Worth.",
		members: []string{"Dwayne Carter", "Rosa Jiménez"},
	},
}
