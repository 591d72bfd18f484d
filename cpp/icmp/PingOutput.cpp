#include "icmp/PingOutput.h"

#include <algorithm>
#include <charconv>
#include <cmath>
#include <cstdint>
#include <initializer_list>

namespace pingtone {
namespace {

bool containsAny(std::string_view text, std::initializer_list<std::string_view> phrases) {
  return std::any_of(phrases.begin(), phrases.end(), [text](std::string_view phrase) {
    return text.find(phrase) != std::string_view::npos;
  });
}

/** Removes the leading digits from `text` and returns their value. */
std::optional<uint16_t> consumeInteger(std::string_view& text) {
  uint16_t value = 0;
  const auto result = std::from_chars(text.data(), text.data() + text.size(), value);
  if (result.ec != std::errc()) {
    return std::nullopt;
  }
  text.remove_prefix(static_cast<size_t>(result.ptr - text.data()));
  return value;
}

// libc++ has no floating-point `from_chars`, and `strtod` depends on the locale.
std::optional<double> consumeDecimal(std::string_view& text) {
  const auto integerPart = consumeInteger(text);
  if (!integerPart || !text.starts_with('.')) {
    return integerPart;
  }
  text.remove_prefix(1);
  const size_t initialSize = text.size();
  const auto fraction = consumeInteger(text);
  if (!fraction) {
    return std::nullopt;
  }
  const auto digitCount = static_cast<double>(initialSize - text.size());
  return *integerPart + (*fraction / std::pow(10.0, digitCount));
}

/** Parses "64 bytes from 192.0.2.1: icmp_seq=1 ttl=64 time=0.045 ms". */
std::optional<ProbeOutcome> parseReplyLine(std::string_view line) {
  constexpr std::string_view kTimeLabel = " time=";
  const auto bytes = consumeInteger(line);
  const size_t timeIndex = line.find(kTimeLabel);
  if (!bytes || !line.starts_with(" bytes from ") || timeIndex == std::string_view::npos) {
    return std::nullopt;
  }
  line.remove_prefix(timeIndex + kTimeLabel.size());
  const auto rttMs = consumeDecimal(line);
  // A suffix such as "(BAD CHECKSUM!)" or "(DIFFERENT ADDRESS!)" disqualifies the reply.
  if (!rttMs || line != " ms") {
    return std::nullopt;
  }
  return ProbeOutcome::createSuccess(*rttMs, *bytes);
}

/** Parses "From 192.0.2.1 icmp_seq=1 Destination Host Unreachable". */
std::optional<ErrorReason> parseIcmpErrorLine(std::string_view line) {
  if (containsAny(line, {"Redirect", "Source Quench"})) {
    return std::nullopt;
  }
  if (containsAny(line, {"Frag needed", "Packet too big"})) {
    return ErrorReason::tooLarge;
  }
  if (containsAny(line, {"exceeded"})) {
    return ErrorReason::ttlExceeded;
  }
  return containsAny(line, {"Parameter problem"}) ? ErrorReason::sendFailed
                                                  : ErrorReason::unreachable;
}

/** Parses "ping: sendmsg: No route to host", by the rules of `classifySendError`. */
std::optional<ErrorReason> parseSystemErrorLine(std::string_view line) {
  if (containsAny(line, {"Network is unreachable", "Network is down", "assign requested address",
                         "Address not available"})) {
    return std::nullopt;
  }
  if (containsAny(line, {"No route to host", "Host is down"})) {
    return ErrorReason::unreachable;
  }
  if (containsAny(line, {"Message too long", "message too long"})) {
    return ErrorReason::tooLarge;
  }
  if (containsAny(line, {"not permitted", "Permission denied", "ping broadcast"})) {
    return ErrorReason::notPermitted;
  }
  if (containsAny(line, {"socket:", "connect:", "sendmsg:", "sendto:"})) {
    return ErrorReason::sendFailed;
  }
  return std::nullopt;
}

}  // namespace

std::optional<ProbeOutcome> parsePingOutput(std::string_view output) {
  if (containsAny(output, {"wrong data byte"})) {
    return std::nullopt;
  }
  for (size_t end = output.find('\n'); end != std::string_view::npos; end = output.find('\n')) {
    const std::string_view line = output.substr(0, end);
    output.remove_prefix(end + 1);
    if (const auto reply = parseReplyLine(line)) {
      return reply;
    }
    if (const auto reason =
            line.starts_with("From ") ? parseIcmpErrorLine(line) : parseSystemErrorLine(line)) {
      return ProbeOutcome::createError(*reason);
    }
  }
  return std::nullopt;
}

}  // namespace pingtone
