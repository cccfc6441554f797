// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

/** The `maxLength` or `maxItems` of each field, by schema name. */
export const limits = {
  SmsQuery: { phone: 64 },
  SignInCodeRequest: { phone: 64 },
  VerifyCodeRequest: { phone: 64, code: 6 },
  ProfileRequest: { name: 60 },
  OnboardingRequest: { name: 60, referral_code: 64 },
  ServiceabilityQuery: { pincode: 6 },
  AddressRequest: {
    label: 40,
    line1: 160,
    area: 80,
    landmark: 120,
    pincode: 6,
  },
  BagRequest: { items: 100 },
  BookingRequest: { offer_code: 64 },
  LookListQuery: { cursor: 64 },
  ChildRequest: { name: 40 },
  HelpMessageRequest: { body: 2000 },
} as const;
