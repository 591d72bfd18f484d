#pragma once

#include <cstdint>
#include <optional>

namespace pingtone {

enum class ProbeStatus : uint8_t { ok, timeout, error, discarded };

enum class ErrorReason : uint8_t { unreachable, ttlExceeded, tooLarge, notPermitted, sendFailed };

struct ProbeOutcome {
  ProbeStatus status = ProbeStatus::timeout;
  /** Set when `status` is `ok`. */
  double rttMs = 0;
  /** Payload plus ICMP header. Set when `status` is `ok`. */
  int bytes = 0;
  /** Set when `status` is `error`. */
  ErrorReason reason = ErrorReason::sendFailed;

  static ProbeOutcome createSuccess(double rttMs, int bytes) {
    return {.status = ProbeStatus::ok, .rttMs = rttMs, .bytes = bytes};
  }
  static ProbeOutcome createError(ErrorReason reason) {
    return {.status = ProbeStatus::error, .reason = reason};
  }

  bool operator==(const ProbeOutcome&) const = default;
};

/** The names that `ProbeResult` has in TypeScript. */
const char* getStatusName(ProbeStatus status);
const char* getReasonName(ErrorReason reason);

/** Empty when `errorNumber` means "offline": such a probe times out at its deadline. */
std::optional<ErrorReason> classifySendError(int errorNumber);

}  // namespace pingtone
