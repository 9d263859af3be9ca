// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
export const textLimits = {
  DriverOnboardingRequest: { displayName: { min: 1, max: 60 } },
  EmployerOnboardingRequest: { companyName: { min: 2, max: 80 }, displayName: { min: 1, max: 60 } },
  LicenceInput: { number: { min: 3, max: 40 } },
  VerifyCodeRequest: { deviceName: { min: 0, max: 100 } },
} as const;
