#pragma once

#include <optional>
#include <string_view>

#include "icmp/ProbeOutcome.h"

namespace pingtone {

/**
 * The reply or error in the merged output of one iputils or toybox `ping -c 1`. Empty when the
 * probe is unanswered or the network is down. An unterminated last line is ignored.
 */
std::optional<ProbeOutcome> parsePingOutput(std::string_view output);

}  // namespace pingtone
