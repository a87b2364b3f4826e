import type { OtpChallenge, OtpRequest, OtpVerify, SignedIn } from "@loan-account/core";

import { postPublic } from "./http";

export function requestOtp(request: OtpRequest): Promise<OtpChallenge> {
    return postPublic("/auth/otp/request", request);
}

export function verifyOtp(request: OtpVerify): Promise<SignedIn> {
    return postPublic("/auth/otp/verify", request);
}
