// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
export const textLimits = {
  BusinessPageInput: {
    description: { min: 0, max: 2000 },
    name: { min: 2, max: 80 },
    website: { min: 0, max: 200 },
  },
  CreateApplicationRequest: { note: { min: 0, max: 500 } },
  CreateBusinessPageRequest: {
    description: { min: 0, max: 2000 },
    name: { min: 2, max: 80 },
    website: { min: 0, max: 200 },
  },
  CreateHireMeCardRequest: { headline: { min: 1, max: 80 } },
  CreateJobRequest: { description: { min: 0, max: 5000 }, title: { min: 3, max: 80 } },
  CreateNewsPostRequest: { body: { min: 1, max: 2000 } },
  DriverOnboardingRequest: { displayName: { min: 1, max: 60 } },
  EmployerOnboardingRequest: { companyName: { min: 2, max: 80 }, displayName: { min: 1, max: 60 } },
  JobFilter: { query: { min: 0, max: 100 } },
  JobRequest: { description: { min: 0, max: 5000 }, title: { min: 3, max: 80 } },
  LicenceInput: { number: { min: 3, max: 40 } },
  NewsPostInput: { body: { min: 1, max: 2000 } },
  ShortlistNoteRequest: { note: { min: 0, max: 500 } },
  UpdateProfileRequest: {
    displayName: { min: 1, max: 60 },
    headline: { min: 0, max: 80 },
    languages: { min: 1, max: 40 },
    skills: { min: 1, max: 40 },
  },
  VerifyCodeRequest: { deviceName: { min: 0, max: 100 } },
  WorkEntry: {
    description: { min: 0, max: 400 },
    employerName: { min: 1, max: 80 },
    role: { min: 1, max: 60 },
  },
  WorkEntryRequest: {
    description: { min: 0, max: 400 },
    employerName: { min: 1, max: 80 },
    role: { min: 1, max: 60 },
  },
} as const;
