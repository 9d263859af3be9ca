export const jobTypeLabels = {
  full_time: 'Full time',
  part_time: 'Part time',
  contract: 'Contract',
  gig: 'Gig',
} as const;

export const vehicleTypeLabels = {
  car: 'Car',
  van: 'Van',
  rigid_truck: 'Rigid lorry',
  articulated_truck: 'Articulated lorry',
  tanker: 'Tanker',
  tipper: 'Tipper',
  bus: 'Bus',
  coach: 'Coach',
  minibus: 'Minibus',
  taxi: 'Taxi',
  motorcycle: 'Motorcycle',
  forklift: 'Forklift',
  other: 'Other vehicle',
} as const;

const payPeriodLabels = {
  hour: 'Hour',
  day: 'Day',
  week: 'Week',
  month: 'Month',
  year: 'Year',
  mile: 'Mile',
  km: 'Kilometre',
  trip: 'Trip',
} as const;

export const businessCategoryLabels = {
  fleet: 'Fleet',
  logistics: 'Logistics',
  ride_hailing: 'Ride-hailing',
  bus: 'Bus and coach',
  school: 'Driving school',
  repair: 'Repair',
  other: 'Other',
} as const;

export type JobType = keyof typeof jobTypeLabels;
export type VehicleType = keyof typeof vehicleTypeLabels;
export type PayPeriod = keyof typeof payPeriodLabels;
export type BusinessCategory = keyof typeof businessCategoryLabels;

/** The words after an amount: "£140 a day". */
export const payPeriodSuffixes: Record<PayPeriod, string> = {
  hour: 'an hour',
  day: 'a day',
  week: 'a week',
  month: 'a month',
  year: 'a year',
  mile: 'a mile',
  km: 'a kilometre',
  trip: 'a trip',
};

export const vehicleTypeIcons = {
  car: 'car',
  van: 'van-utility',
  rigid_truck: 'truck',
  articulated_truck: 'truck-cargo-container',
  tanker: 'tanker-truck',
  tipper: 'dump-truck',
  bus: 'bus',
  coach: 'bus-side',
  minibus: 'van-passenger',
  taxi: 'taxi',
  motorcycle: 'motorbike',
  forklift: 'forklift',
  other: 'steering',
} as const satisfies Record<VehicleType, string>;

const businessCategoryIcons = {
  fleet: 'truck-outline',
  logistics: 'package-variant-closed',
  ride_hailing: 'taxi',
  bus: 'bus',
  school: 'school-outline',
  repair: 'wrench-outline',
  other: 'domain',
} as const satisfies Record<BusinessCategory, string>;

/** Converts `labels` to the options of a ChipField, SelectField or OptionSheet. */
export function createOptions<Value extends string>(labels: Record<Value, string>) {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const jobTypeOptions = createOptions(jobTypeLabels);
export const payPeriodOptions = createOptions(payPeriodLabels);

export const vehicleTypeOptions = createOptions(vehicleTypeLabels).map((option) => ({
  ...option,
  icon: vehicleTypeIcons[option.value],
}));

export const businessCategoryOptions = createOptions(businessCategoryLabels).map((option) => ({
  ...option,
  icon: businessCategoryIcons[option.value],
}));
