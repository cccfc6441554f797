// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: queryArg => ({
        url: `/auth/request-code`,
        method: 'POST',
        body: queryArg.signInCodeRequest,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.verifyCodeRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/signout`, method: 'POST' }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation<
      UpdateProfileApiResponse,
      UpdateProfileApiArg
    >({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.profileRequest,
      }),
    }),
    completeOnboarding: build.mutation<
      CompleteOnboardingApiResponse,
      CompleteOnboardingApiArg
    >({
      query: queryArg => ({
        url: `/me/onboarding`,
        method: 'POST',
        body: queryArg.onboardingRequest,
      }),
    }),
    getServiceability: build.query<
      GetServiceabilityApiResponse,
      GetServiceabilityApiArg
    >({
      query: queryArg => ({
        url: `/serviceability`,
        params: {
          pincode: queryArg.pincode,
        },
      }),
    }),
    listAddresses: build.query<ListAddressesApiResponse, ListAddressesApiArg>({
      query: () => ({ url: `/addresses` }),
    }),
    createAddress: build.mutation<
      CreateAddressApiResponse,
      CreateAddressApiArg
    >({
      query: queryArg => ({
        url: `/addresses`,
        method: 'POST',
        body: queryArg.addressRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    updateAddress: build.mutation<
      UpdateAddressApiResponse,
      UpdateAddressApiArg
    >({
      query: queryArg => ({
        url: `/addresses/${encodeURIComponent(String(queryArg.addressId))}`,
        method: 'PUT',
        body: queryArg.addressRequest,
      }),
    }),
    deleteAddress: build.mutation<
      DeleteAddressApiResponse,
      DeleteAddressApiArg
    >({
      query: queryArg => ({
        url: `/addresses/${encodeURIComponent(String(queryArg.addressId))}`,
        method: 'DELETE',
      }),
    }),
    getBag: build.query<GetBagApiResponse, GetBagApiArg>({
      query: () => ({ url: `/bag` }),
    }),
    replaceBag: build.mutation<ReplaceBagApiResponse, ReplaceBagApiArg>({
      query: queryArg => ({
        url: `/bag`,
        method: 'PUT',
        body: queryArg.bagRequest,
      }),
    }),
    getBagOffer: build.query<GetBagOfferApiResponse, GetBagOfferApiArg>({
      query: queryArg => ({
        url: `/bag/offers/${encodeURIComponent(String(queryArg.code))}`,
      }),
    }),
    listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
      query: queryArg => ({
        url: `/bookings`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    createBooking: build.mutation<
      CreateBookingApiResponse,
      CreateBookingApiArg
    >({
      query: queryArg => ({
        url: `/bookings`,
        method: 'POST',
        body: queryArg.bookingRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}`,
      }),
    }),
    cancelBooking: build.mutation<
      CancelBookingApiResponse,
      CancelBookingApiArg
    >({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/cancel`,
        method: 'POST',
      }),
    }),
    rescheduleBooking: build.mutation<
      RescheduleBookingApiResponse,
      RescheduleBookingApiArg
    >({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/reschedule`,
        method: 'POST',
        body: queryArg.rescheduleRequest,
      }),
    }),
    listOccasions: build.query<ListOccasionsApiResponse, ListOccasionsApiArg>({
      query: () => ({ url: `/occasions` }),
    }),
    listLooks: build.query<ListLooksApiResponse, ListLooksApiArg>({
      query: queryArg => ({
        url: `/looks`,
        params: {
          occasion: queryArg.occasion,
          child: queryArg.child,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getLook: build.query<GetLookApiResponse, GetLookApiArg>({
      query: queryArg => ({
        url: `/looks/${encodeURIComponent(String(queryArg.lookId))}`,
        params: {
          child: queryArg.child,
        },
      }),
    }),
    listSizes: build.query<ListSizesApiResponse, ListSizesApiArg>({
      query: () => ({ url: `/sizes` }),
    }),
    getSizeForAge: build.query<GetSizeForAgeApiResponse, GetSizeForAgeApiArg>({
      query: queryArg => ({
        url: `/sizes/for-age`,
        params: {
          dob: queryArg.dob,
        },
      }),
    }),
    listChildren: build.query<ListChildrenApiResponse, ListChildrenApiArg>({
      query: () => ({ url: `/children` }),
    }),
    createChild: build.mutation<CreateChildApiResponse, CreateChildApiArg>({
      query: queryArg => ({
        url: `/children`,
        method: 'POST',
        body: queryArg.childRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    updateChild: build.mutation<UpdateChildApiResponse, UpdateChildApiArg>({
      query: queryArg => ({
        url: `/children/${encodeURIComponent(String(queryArg.childId))}`,
        method: 'PUT',
        body: queryArg.childRequest,
      }),
    }),
    deleteChild: build.mutation<DeleteChildApiResponse, DeleteChildApiArg>({
      query: queryArg => ({
        url: `/children/${encodeURIComponent(String(queryArg.childId))}`,
        method: 'DELETE',
      }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({ url: `/me/delete`, method: 'POST' }),
    }),
    listFitFeedback: build.query<
      ListFitFeedbackApiResponse,
      ListFitFeedbackApiArg
    >({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/fit-feedback`,
      }),
    }),
    setFitFeedback: build.mutation<
      SetFitFeedbackApiResponse,
      SetFitFeedbackApiArg
    >({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/items/${encodeURIComponent(String(queryArg.itemId))}/fit-feedback`,
        method: 'PUT',
        body: queryArg.fitFeedbackRequest,
      }),
    }),
    getSizeSuggestion: build.query<
      GetSizeSuggestionApiResponse,
      GetSizeSuggestionApiArg
    >({
      query: queryArg => ({
        url: `/children/${encodeURIComponent(String(queryArg.childId))}/size-suggestion`,
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    listOffers: build.query<ListOffersApiResponse, ListOffersApiArg>({
      query: () => ({ url: `/offers` }),
    }),
    getPaymentRequest: build.query<
      GetPaymentRequestApiResponse,
      GetPaymentRequestApiArg
    >({
      query: queryArg => ({
        url: `/payment-requests/${encodeURIComponent(String(queryArg.requestId))}`,
      }),
    }),
    getPaymentRequestByCode: build.query<
      GetPaymentRequestByCodeApiResponse,
      GetPaymentRequestByCodeApiArg
    >({
      query: queryArg => ({
        url: `/payment-requests/by-code/${encodeURIComponent(String(queryArg.code))}`,
      }),
    }),
    startPayment: build.mutation<StartPaymentApiResponse, StartPaymentApiArg>({
      query: queryArg => ({
        url: `/payment-requests/${encodeURIComponent(String(queryArg.requestId))}/pay`,
        method: 'POST',
        body: queryArg.payRequest,
      }),
    }),
    verifyPayment: build.mutation<
      VerifyPaymentApiResponse,
      VerifyPaymentApiArg
    >({
      query: queryArg => ({
        url: `/payment-attempts/${encodeURIComponent(String(queryArg.attemptId))}/verify`,
        method: 'POST',
      }),
    }),
    listPaymentAttempts: build.query<
      ListPaymentAttemptsApiResponse,
      ListPaymentAttemptsApiArg
    >({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/payment-attempts`,
      }),
    }),
    getReceipt: build.query<GetReceiptApiResponse, GetReceiptApiArg>({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/receipt`,
      }),
    }),
    listReferrals: build.query<ListReferralsApiResponse, ListReferralsApiArg>({
      query: queryArg => ({
        url: `/referrals`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listRewards: build.query<ListRewardsApiResponse, ListRewardsApiArg>({
      query: queryArg => ({
        url: `/rewards`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listGifts: build.query<ListGiftsApiResponse, ListGiftsApiArg>({
      query: () => ({ url: `/gifts` }),
    }),
    redeemGift: build.mutation<RedeemGiftApiResponse, RedeemGiftApiArg>({
      query: queryArg => ({
        url: `/gifts/${encodeURIComponent(String(queryArg.giftId))}/redeem`,
        method: 'POST',
        body: queryArg.redemptionRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listRedemptions: build.query<
      ListRedemptionsApiResponse,
      ListRedemptionsApiArg
    >({
      query: queryArg => ({
        url: `/gift-redemptions`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listRiderBookings: build.query<
      ListRiderBookingsApiResponse,
      ListRiderBookingsApiArg
    >({
      query: () => ({ url: `/rider/bookings` }),
    }),
    getRiderBooking: build.query<
      GetRiderBookingApiResponse,
      GetRiderBookingApiArg
    >({
      query: queryArg => ({
        url: `/rider/bookings/${encodeURIComponent(String(queryArg.bookingId))}`,
      }),
    }),
    startTrip: build.mutation<StartTripApiResponse, StartTripApiArg>({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/dispatch`,
        method: 'POST',
      }),
    }),
    recordArrival: build.mutation<
      RecordArrivalApiResponse,
      RecordArrivalApiArg
    >({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/arrive`,
        method: 'POST',
      }),
    }),
    setItemOutcome: build.mutation<
      SetItemOutcomeApiResponse,
      SetItemOutcomeApiArg
    >({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/items/${encodeURIComponent(String(queryArg.itemId))}/outcome`,
        method: 'PUT',
        body: queryArg.outcomeRequest,
      }),
    }),
    createPaymentRequest: build.mutation<
      CreatePaymentRequestApiResponse,
      CreatePaymentRequestApiArg
    >({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/payment-requests`,
        method: 'POST',
      }),
    }),
    closeTrial: build.mutation<CloseTrialApiResponse, CloseTrialApiArg>({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/close`,
        method: 'POST',
      }),
    }),
    listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
      query: queryArg => ({
        url: `/slots`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    getShop: build.query<GetShopApiResponse, GetShopApiArg>({
      query: () => ({ url: `/shop` }),
    }),
    listHelpMessages: build.query<
      ListHelpMessagesApiResponse,
      ListHelpMessagesApiArg
    >({
      query: queryArg => ({
        url: `/help/messages`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    createHelpMessage: build.mutation<
      CreateHelpMessageApiResponse,
      CreateHelpMessageApiArg
    >({
      query: queryArg => ({
        url: `/help/messages`,
        method: 'POST',
        body: queryArg.helpMessageRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type RequestCodeApiResponse = /** status 200 OK */ SignInCodeResponse;
export type RequestCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 OK */ SessionResponse;
export type VerifyCodeApiArg = {
  verifyCodeRequest: VerifyCodeRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ ProfileResponse;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ ProfileResponse;
export type UpdateProfileApiArg = {
  profileRequest: ProfileRequest;
};
export type CompleteOnboardingApiResponse =
  /** status 200 OK */ ProfileResponse;
export type CompleteOnboardingApiArg = {
  onboardingRequest: OnboardingRequest;
};
export type GetServiceabilityApiResponse =
  /** status 200 OK */ ServiceabilityResponse;
export type GetServiceabilityApiArg = {
  pincode: string;
};
export type ListAddressesApiResponse = /** status 200 OK */ AddressListResponse;
export type ListAddressesApiArg = void;
export type CreateAddressApiResponse = /** status 200 OK */ AddressResponse;
export type CreateAddressApiArg = {
  'Idempotency-Key'?: string | null;
  addressRequest: AddressRequest;
};
export type UpdateAddressApiResponse = /** status 200 OK */ AddressResponse;
export type UpdateAddressApiArg = {
  addressId: string;
  addressRequest: AddressRequest;
};
export type DeleteAddressApiResponse = unknown;
export type DeleteAddressApiArg = {
  addressId: string;
};
export type GetBagApiResponse = /** status 200 OK */ BagResponse;
export type GetBagApiArg = void;
export type ReplaceBagApiResponse = /** status 200 OK */ BagResponse;
export type ReplaceBagApiArg = {
  bagRequest: BagRequest;
};
export type GetBagOfferApiResponse = /** status 200 OK */ OfferResponse;
export type GetBagOfferApiArg = {
  code: string;
};
export type ListBookingsApiResponse = /** status 200 OK */ BookingListResponse;
export type ListBookingsApiArg = {
  cursor?: string | null;
};
export type CreateBookingApiResponse = /** status 200 OK */ BookingResponse;
export type CreateBookingApiArg = {
  'Idempotency-Key': string;
  bookingRequest: BookingRequest;
};
export type GetBookingApiResponse = /** status 200 OK */ BookingResponse;
export type GetBookingApiArg = {
  bookingId: string;
};
export type CancelBookingApiResponse = /** status 200 OK */ BookingResponse;
export type CancelBookingApiArg = {
  bookingId: string;
};
export type RescheduleBookingApiResponse = /** status 200 OK */ BookingResponse;
export type RescheduleBookingApiArg = {
  bookingId: string;
  rescheduleRequest: RescheduleRequest;
};
export type ListOccasionsApiResponse =
  /** status 200 OK */ OccasionListResponse;
export type ListOccasionsApiArg = void;
export type ListLooksApiResponse = /** status 200 OK */ LookListResponse;
export type ListLooksApiArg = {
  occasion: OccasionId;
  child: string;
  cursor?: string | null;
};
export type GetLookApiResponse = /** status 200 OK */ LookResponse;
export type GetLookApiArg = {
  lookId: string;
  child: string;
};
export type ListSizesApiResponse = /** status 200 OK */ SizesResponse;
export type ListSizesApiArg = void;
export type GetSizeForAgeApiResponse = /** status 200 OK */ SizeForAgeResponse;
export type GetSizeForAgeApiArg = {
  dob: string;
};
export type ListChildrenApiResponse = /** status 200 OK */ ChildListResponse;
export type ListChildrenApiArg = void;
export type CreateChildApiResponse = /** status 200 OK */ ChildResponse;
export type CreateChildApiArg = {
  'Idempotency-Key'?: string | null;
  childRequest: ChildRequest;
};
export type UpdateChildApiResponse = /** status 200 OK */ ChildResponse;
export type UpdateChildApiArg = {
  childId: string;
  childRequest: ChildRequest;
};
export type DeleteChildApiResponse = unknown;
export type DeleteChildApiArg = {
  childId: string;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ListFitFeedbackApiResponse =
  /** status 200 OK */ FitFeedbackListResponse;
export type ListFitFeedbackApiArg = {
  bookingId: string;
};
export type SetFitFeedbackApiResponse =
  /** status 200 OK */ FitFeedbackListResponse;
export type SetFitFeedbackApiArg = {
  bookingId: string;
  itemId: string;
  fitFeedbackRequest: FitFeedbackRequest;
};
export type GetSizeSuggestionApiResponse =
  /** status 200 OK */ SizeSuggestionResponse;
export type GetSizeSuggestionApiArg = {
  childId: string;
};
export type GetHealthApiResponse = /** status 200 OK */ HealthResponse;
export type GetHealthApiArg = void;
export type ListOffersApiResponse = /** status 200 OK */ OfferListResponse;
export type ListOffersApiArg = void;
export type GetPaymentRequestApiResponse =
  /** status 200 OK */ PaymentRequestResponse;
export type GetPaymentRequestApiArg = {
  requestId: string;
};
export type GetPaymentRequestByCodeApiResponse =
  /** status 200 OK */ PaymentRequestResponse;
export type GetPaymentRequestByCodeApiArg = {
  code: string;
};
export type StartPaymentApiResponse = /** status 200 OK */ CheckoutResponse;
export type StartPaymentApiArg = {
  requestId: string;
  payRequest: PayRequest;
};
export type VerifyPaymentApiResponse =
  /** status 200 OK */ VerifiedAttemptResponse;
export type VerifyPaymentApiArg = {
  attemptId: string;
};
export type ListPaymentAttemptsApiResponse =
  /** status 200 OK */ AttemptListResponse;
export type ListPaymentAttemptsApiArg = {
  bookingId: string;
};
export type GetReceiptApiResponse = /** status 200 OK */ ReceiptResponse;
export type GetReceiptApiArg = {
  bookingId: string;
};
export type ListReferralsApiResponse =
  /** status 200 OK */ ReferralListResponse;
export type ListReferralsApiArg = {
  cursor?: string | null;
};
export type ListRewardsApiResponse = /** status 200 OK */ RewardsResponse;
export type ListRewardsApiArg = {
  cursor?: string | null;
};
export type ListGiftsApiResponse = /** status 200 OK */ GiftListResponse;
export type ListGiftsApiArg = void;
export type RedeemGiftApiResponse = /** status 200 OK */ RedemptionResponse;
export type RedeemGiftApiArg = {
  giftId: string;
  'Idempotency-Key': string;
  redemptionRequest: RedemptionRequest;
};
export type ListRedemptionsApiResponse =
  /** status 200 OK */ RedemptionListResponse;
export type ListRedemptionsApiArg = {
  cursor?: string | null;
};
export type ListRiderBookingsApiResponse =
  /** status 200 OK */ RiderBookingListResponse;
export type ListRiderBookingsApiArg = void;
export type GetRiderBookingApiResponse =
  /** status 200 OK */ RiderBookingResponse;
export type GetRiderBookingApiArg = {
  bookingId: string;
};
export type StartTripApiResponse = /** status 200 OK */ RiderBookingResponse;
export type StartTripApiArg = {
  bookingId: string;
};
export type RecordArrivalApiResponse =
  /** status 200 OK */ RiderBookingResponse;
export type RecordArrivalApiArg = {
  bookingId: string;
};
export type SetItemOutcomeApiResponse =
  /** status 200 OK */ RiderBookingResponse;
export type SetItemOutcomeApiArg = {
  bookingId: string;
  itemId: string;
  outcomeRequest: OutcomeRequest;
};
export type CreatePaymentRequestApiResponse =
  /** status 200 OK */ RiderPaymentRequestResponse;
export type CreatePaymentRequestApiArg = {
  bookingId: string;
};
export type CloseTrialApiResponse = /** status 200 OK */ RiderBookingResponse;
export type CloseTrialApiArg = {
  bookingId: string;
};
export type ListSlotsApiResponse = /** status 200 OK */ SlotListResponse;
export type ListSlotsApiArg = {
  date?: string | null;
};
export type GetShopApiResponse = /** status 200 OK */ ShopResponse;
export type GetShopApiArg = void;
export type ListHelpMessagesApiResponse =
  /** status 200 OK */ HelpMessageListResponse;
export type ListHelpMessagesApiArg = {
  cursor?: string | null;
};
export type CreateHelpMessageApiResponse =
  /** status 200 OK */ HelpMessageResponse;
export type CreateHelpMessageApiArg = {
  helpMessageRequest: HelpMessageRequest;
};
export type SignInCodeResponse = {
  phone: string;
  resend_after_seconds: number;
};
export type ErrorCode =
  | 'bad_request'
  | 'validation_failed'
  | 'not_found'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable'
  | 'unauthenticated'
  | 'wrong_role'
  | 'account_deactivated'
  | 'code_incorrect'
  | 'code_expired'
  | 'sms_unavailable'
  | 'consent_required'
  | 'referral_code_unknown'
  | 'referral_code_own'
  | 'referral_after_rejoining'
  | 'bag_version_stale'
  | 'bag_empty'
  | 'pieces_sold_out'
  | 'address_not_served'
  | 'slot_full'
  | 'slot_unavailable'
  | 'offer_unknown'
  | 'offer_expired'
  | 'offer_requires_party_look'
  | 'open_booking_exists'
  | 'booking_not_cancellable'
  | 'booking_status_conflict'
  | 'items_unmarked'
  | 'nothing_kept'
  | 'wrong_booking'
  | 'already_paid'
  | 'payment_request_expired'
  | 'payment_pending'
  | 'gateway_unavailable'
  | 'item_not_returned'
  | 'insufficient_gems'
  | 'gift_sold_out';
export type FieldError = {
  field: string;
  code: string;
  message: string;
};
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  field_errors?: FieldError[] | null;
};
export type SignInCodeRequest = {
  phone: string;
};
export type Role = 'parent' | 'rider';
export type ProfileResponse = {
  id: string;
  name: string;
  phone: string;
  role: Role;
  is_onboarded: boolean;
  referral_code: string;
  coins: number;
  gems: number;
};
export type SessionResponse = {
  token: string;
  profile: ProfileResponse;
};
export type VerifyCodeRequest = {
  phone: string;
  code: string;
};
export type ProfileRequest = {
  name: string;
};
export type OnboardingRequest = {
  name: string;
  referral_code?: string | null;
  has_consented: true;
};
export type ServiceabilityResponse = {
  is_serviceable: boolean;
};
export type AddressResponse = {
  label: string;
  line1: string;
  area: string;
  landmark: string | null;
  pincode: string;
  id: string;
  is_serviceable: boolean;
};
export type AddressListResponse = {
  items: AddressResponse[];
};
export type AddressRequest = {
  label: string;
  line1: string;
  area: string;
  landmark?: string | null;
  pincode: string;
};
export type BagItemResponse = {
  child_id: string;
  piece_id: string;
  name: string;
  size_code: string;
  price_paise: number;
  image: string;
  look_id: string;
  look_title: string;
  look_image: string;
  is_sold_out: boolean;
};
export type RejectionReason =
  'child_not_found' | 'piece_not_found' | 'sold_out' | 'bag_full';
export type RejectedItem = {
  child_id: string;
  piece_id: string;
  reason: RejectionReason;
};
export type BagResponse = {
  version: number;
  max_items: number;
  items: BagItemResponse[];
  rejected_items: RejectedItem[];
};
export type BagItemRequest = {
  child_id: string;
  piece_id: string;
};
export type BagRequest = {
  version: number;
  items: BagItemRequest[];
};
export type OfferKind = 'party_booking' | 'delivery';
export type OfferResponse = {
  code: string;
  kind: OfferKind;
  percent: number;
  max_off_paise: number;
  valid_to: string;
};
export type BookingStatus =
  | 'booked'
  | 'dispatched'
  | 'arrived'
  | 'awaiting_payment'
  | 'paid'
  | 'closed'
  | 'cancelled';
export type CloseReason = 'completed' | 'nothing_kept' | 'no_show' | 'unpaid';
export type SlotTimeResponse = {
  id: string;
  date: string;
  start: string;
  end: string;
};
export type BookingSummaryResponse = {
  id: string;
  booking_number: number;
  /** An event with a greater one means this copy is outdated. */
  revision: number;
  status: BookingStatus;
  close_reason: CloseReason | null;
  is_open: boolean;
  is_overdue: boolean;
  slot: SlotTimeResponse;
  item_count: number;
  kept_count: number;
  paid_amount_paise: number | null;
  rider_name: string | null;
  images: string[];
};
export type BookingListResponse = {
  items: BookingSummaryResponse[];
  next_cursor: string | null;
};
export type AddressSnapshotResponse = {
  label: string;
  line1: string;
  area: string;
  landmark: string | null;
  pincode: string;
};
export type ItemOutcome = 'pending' | 'kept' | 'returned';
export type BookingItemResponse = {
  id: string;
  piece_id: string;
  child_id: string | null;
  child_name: string | null;
  name: string;
  size_code: string;
  image: string;
  price_paise: number;
  outcome: ItemOutcome;
};
export type TransitionResponse = {
  status: BookingStatus;
  occurred_at: string;
};
export type BookingResponse = {
  id: string;
  booking_number: number;
  /** An event with a greater one means this copy is outdated. */
  revision: number;
  status: BookingStatus;
  close_reason: CloseReason | null;
  is_open: boolean;
  is_overdue: boolean;
  slot: SlotTimeResponse;
  item_count: number;
  kept_count: number;
  paid_amount_paise: number | null;
  rider_name: string | null;
  images: string[];
  address: AddressSnapshotResponse;
  items: BookingItemResponse[];
  timeline: TransitionResponse[];
  offer_code: string | null;
  kept_subtotal_paise: number;
  discount_paise: number;
};
export type BookingRequest = {
  address_id: string;
  slot_id: string;
  bag_version: number;
  offer_code?: string | null;
};
export type RescheduleRequest = {
  slot_id: string;
};
export type OccasionId =
  | 'everyday'
  | 'birthday'
  | 'partywear'
  | 'festive'
  | 'wedding'
  | 'travel'
  | 'going_out'
  | 'footwear';
export type OccasionResponse = {
  id: OccasionId;
  title: string;
};
export type OccasionListResponse = {
  items: OccasionResponse[];
};
export type LookCardResponse = {
  id: string;
  title: string;
  image: string;
  /** Covers only the pieces in stock in the child's sizes. */
  price_paise: number;
  piece_count: number;
};
export type LookListResponse = {
  items: LookCardResponse[];
  next_cursor: string | null;
};
export type Availability = 'in_stock' | 'shoe_size_required' | 'sold_out';
export type AdjacentSizeResponse = {
  id: string;
  size_code: string;
  price_paise: number;
};
export type LookPieceResponse = {
  id: string;
  name: string;
  fabric: string;
  image: string;
  price_paise: number;
  size_code: string | null;
  availability: Availability;
  adjacent_sizes: AdjacentSizeResponse[];
};
export type LookResponse = {
  id: string;
  title: string;
  image: string;
  /** Covers only the pieces in stock in the child's sizes. */
  price_paise: number;
  piece_count: number;
  /** The look, then each piece. */
  images: string[];
  pieces: LookPieceResponse[];
};
export type ClothingSize = {
  code: string;
  min_age_months: number;
  max_height_cm: number;
};
export type ShoeSize = {
  code: string;
  foot_length_cm: number;
};
export type SizesResponse = {
  clothing: ClothingSize[];
  shoes: ShoeSize[];
};
export type SizeForAgeResponse = {
  age_months: number;
  size_code: string;
};
export type Gender = 'boy' | 'girl';
export type ChildResponse = {
  id: string;
  name: string;
  dob: string;
  age_months: number;
  gender: Gender;
  size_code: string;
  shoe_size: string | null;
};
export type ChildListResponse = {
  items: ChildResponse[];
};
export type ChildRequest = {
  name: string;
  dob: string;
  gender: Gender;
  size_code: string;
  shoe_size?: string | null;
};
export type FitReason = 'too_small' | 'too_large' | 'disliked';
export type FitFeedbackResponse = {
  item_id: string;
  reason: FitReason;
};
export type FitFeedbackListResponse = {
  items: FitFeedbackResponse[];
};
export type FitFeedbackRequest = {
  reason: FitReason | null;
};
export type SizeSuggestion = {
  current_size: string;
  suggested_size: string;
  is_shoe_size: boolean;
  reason: FitReason;
  mark_count: number;
};
export type SizeSuggestionResponse = {
  items: SizeSuggestion[];
};
export type HealthResponse = {
  status: 'ok';
};
export type OfferListResponse = {
  items: OfferResponse[];
};
export type PaymentRequestStatus = 'open' | 'paid' | 'failed' | 'expired';
export type PaymentRequestResponse = {
  id: string;
  booking_id: string;
  booking_number: number;
  rider_name: string | null;
  status: PaymentRequestStatus;
  expires_at: string;
  /** The kept pieces. */
  items: BookingItemResponse[];
  returned_count: number;
  subtotal_paise: number;
  discount_paise: number;
  amount_paise: number;
  usable_coins: number;
  amount_with_coins_paise: number;
};
export type AttemptStatus =
  | 'pending'
  | 'failed'
  | 'cancelled'
  | 'succeeded'
  | 'refund_due'
  | 'refunded'
  | 'refund_failed';
export type CheckoutResponse = {
  id: string;
  booking_id: string;
  payment_request_id: string;
  gateway_order_id: string;
  status: AttemptStatus;
  use_coins: boolean;
  coins_used: number;
  amount_paise: number;
  captured_paise: number | null;
  checkout_url: string;
};
export type PayRequest = {
  use_coins: boolean;
};
export type VerifiedAttemptResponse = {
  id: string;
  booking_id: string;
  payment_request_id: string;
  gateway_order_id: string;
  status: AttemptStatus;
  use_coins: boolean;
  coins_used: number;
  amount_paise: number;
  captured_paise: number | null;
  /** The parent has started paying and the gateway has no result yet. */
  is_in_progress: boolean;
};
export type AttemptResponse = {
  id: string;
  booking_id: string;
  payment_request_id: string;
  gateway_order_id: string;
  status: AttemptStatus;
  use_coins: boolean;
  coins_used: number;
  amount_paise: number;
  captured_paise: number | null;
};
export type AttemptListResponse = {
  items: AttemptResponse[];
};
export type ReceiptResponse = {
  booking_number: number;
  invoice_id: string;
  invoice_number: string;
  paid_at: string;
  /** The kept pieces. */
  items: BookingItemResponse[];
  subtotal_paise: number;
  discount_paise: number;
  coins_used: number;
  amount_paise: number;
};
export type ReferralStatus = 'joined' | 'rewarded';
export type ReferralResponse = {
  id: string;
  first_name: string;
  status: ReferralStatus;
};
export type ReferralListResponse = {
  items: ReferralResponse[];
  next_cursor: string | null;
};
export type Currency = 'coin' | 'gem';
export type RewardReason = 'referral' | 'redeem' | 'gift';
export type RewardEntryResponse = {
  id: string;
  currency: Currency;
  delta: number;
  reason: RewardReason;
  created_at: string;
  is_own_first_order: boolean;
  /** By `reason`: the friend's first name, the booking number or the gift's title. Null for the parent's own first order and for a friend whose account is deleted. */
  subject: string | null;
};
export type RewardsResponse = {
  coins: number;
  gems: number;
  items: RewardEntryResponse[];
  next_cursor: string | null;
};
export type GiftResponse = {
  id: string;
  title: string;
  image: string;
  gem_cost: number;
  is_sold_out: boolean;
};
export type GiftListResponse = {
  items: GiftResponse[];
};
export type RedemptionStatus = 'pending' | 'delivered';
export type RedemptionResponse = {
  id: string;
  gift: GiftResponse;
  gem_cost: number;
  address: AddressSnapshotResponse;
  status: RedemptionStatus;
  created_at: string;
};
export type RedemptionRequest = {
  address_id: string;
};
export type RedemptionListResponse = {
  items: RedemptionResponse[];
  next_cursor: string | null;
};
export type ContactResponse = {
  name: string;
  phone: string;
  address: AddressSnapshotResponse;
};
export type RiderBookingSummaryResponse = {
  id: string;
  booking_number: number;
  /** An event with a greater one means this copy is outdated. */
  revision: number;
  status: BookingStatus;
  close_reason: CloseReason | null;
  is_open: boolean;
  is_overdue: boolean;
  slot: SlotTimeResponse;
  item_count: number;
  kept_count: number;
  paid_amount_paise: number | null;
  /** Null once the trial is finished. */
  contact: ContactResponse | null;
};
export type RiderBookingListResponse = {
  today: string;
  items: RiderBookingSummaryResponse[];
};
export type RiderPaymentRequestResponse = {
  /** The whole content of the QR code. */
  id: string;
  short_code: string;
  status: PaymentRequestStatus;
  is_payable: boolean;
  discount_paise: number;
  coins_used: number;
  amount_paise: number;
  expires_at: string;
};
export type RiderBookingResponse = {
  id: string;
  booking_number: number;
  /** An event with a greater one means this copy is outdated. */
  revision: number;
  status: BookingStatus;
  close_reason: CloseReason | null;
  is_open: boolean;
  is_overdue: boolean;
  slot: SlotTimeResponse;
  item_count: number;
  kept_count: number;
  paid_amount_paise: number | null;
  /** Null once the trial is finished. */
  contact: ContactResponse | null;
  /** `child_name` is null with `contact`. */
  items: BookingItemResponse[];
  timeline: TransitionResponse[];
  payment_request: RiderPaymentRequestResponse | null;
  /** The reference time for the QR code's countdown. */
  server_time: string;
};
export type OutcomeRequest = {
  outcome: 'kept' | 'returned';
};
export type SlotResponse = {
  id: string;
  date: string;
  start: string;
  end: string;
  is_full: boolean;
};
export type SlotListResponse = {
  date: string;
  bookable_dates: string[];
  items: SlotResponse[];
};
export type ShopResponse = {
  city_name: string;
  support_email: string;
  referral_coins: number;
  referral_gems: number;
};
export type HelpMessageStatus = 'open' | 'answered';
export type HelpMessageResponse = {
  id: string;
  body: string;
  booking_number: number | null;
  status: HelpMessageStatus;
  reply_text: string | null;
  created_at: string;
};
export type HelpMessageListResponse = {
  items: HelpMessageResponse[];
  next_cursor: string | null;
};
export type HelpMessageRequest = {
  body: string;
  booking_id?: string | null;
};
export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useCompleteOnboardingMutation,
  useGetServiceabilityQuery,
  useListAddressesQuery,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
  useGetBagQuery,
  useReplaceBagMutation,
  useGetBagOfferQuery,
  useListBookingsQuery,
  useCreateBookingMutation,
  useGetBookingQuery,
  useCancelBookingMutation,
  useRescheduleBookingMutation,
  useListOccasionsQuery,
  useListLooksQuery,
  useGetLookQuery,
  useListSizesQuery,
  useGetSizeForAgeQuery,
  useListChildrenQuery,
  useCreateChildMutation,
  useUpdateChildMutation,
  useDeleteChildMutation,
  useDeleteAccountMutation,
  useListFitFeedbackQuery,
  useSetFitFeedbackMutation,
  useGetSizeSuggestionQuery,
  useGetHealthQuery,
  useListOffersQuery,
  useGetPaymentRequestQuery,
  useGetPaymentRequestByCodeQuery,
  useStartPaymentMutation,
  useVerifyPaymentMutation,
  useListPaymentAttemptsQuery,
  useGetReceiptQuery,
  useListReferralsQuery,
  useListRewardsQuery,
  useListGiftsQuery,
  useRedeemGiftMutation,
  useListRedemptionsQuery,
  useListRiderBookingsQuery,
  useGetRiderBookingQuery,
  useStartTripMutation,
  useRecordArrivalMutation,
  useSetItemOutcomeMutation,
  useCreatePaymentRequestMutation,
  useCloseTrialMutation,
  useListSlotsQuery,
  useGetShopQuery,
  useListHelpMessagesQuery,
  useCreateHelpMessageMutation,
} = injectedRtkApi;
