#pragma once

#include <ostream>

#include "icmp/ProbeOutcome.h"

namespace pingtone {

/** For GoogleTest's failure messages. Every test that compares outcomes must include it. */
inline std::ostream& operator<<(std::ostream& output, const ProbeOutcome& outcome) {
  return output << getStatusName(outcome.status) << " (rttMs " << outcome.rttMs << ", bytes "
                << outcome.bytes << ", reason " << getReasonName(outcome.reason) << ")";
}

}  // namespace pingtone
