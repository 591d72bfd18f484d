#include "icmp/ProbeOutcome.h"

#include <cerrno>

namespace pingtone {

const char* getStatusName(ProbeStatus status) {
  switch (status) {
    case ProbeStatus::ok:
      return "ok";
    case ProbeStatus::timeout:
      return "timeout";
    case ProbeStatus::error:
      return "error";
    case ProbeStatus::discarded:
      break;
  }
  return "discarded";
}

const char* getReasonName(ErrorReason reason) {
  switch (reason) {
    case ErrorReason::unreachable:
      return "unreachable";
    case ErrorReason::ttlExceeded:
      return "ttlExceeded";
    case ErrorReason::tooLarge:
      return "tooLarge";
    case ErrorReason::notPermitted:
      return "notPermitted";
    case ErrorReason::sendFailed:
      break;
  }
  return "sendFailed";
}

std::optional<ErrorReason> classifySendError(int errorNumber) {
  switch (errorNumber) {
    case ENETDOWN:
    case ENETUNREACH:
    case EADDRNOTAVAIL:
      return std::nullopt;
    case EHOSTUNREACH:
    case EHOSTDOWN:
      return ErrorReason::unreachable;
    case EMSGSIZE:
      return ErrorReason::tooLarge;
    case EPERM:
    case EACCES:
      return ErrorReason::notPermitted;
    default:
      return ErrorReason::sendFailed;
  }
}

}  // namespace pingtone
