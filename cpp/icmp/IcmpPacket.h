#pragma once

#include <cstdint>
#include <optional>
#include <span>
#include <vector>

#include "icmp/IpAddress.h"
#include "icmp/ProbeOutcome.h"

namespace pingtone {

inline constexpr int kIcmpHeaderBytes = 8;
inline constexpr int kMaxPayloadBytes = 1472;

using ByteSpan = std::span<const uint8_t>;

/** An echo reply, or an ICMP error about an echo request. */
struct IcmpMessage {
  /** The source of a reply, or the destination of the request that an error quotes. */
  IpAddress peer;
  uint16_t identifier = 0;
  uint16_t wireSeq = 0;
  /** Set for a reply. */
  int payloadBytes = 0;
  std::optional<ErrorReason> error;
};

struct DatagramFormat {
  bool hasIpv4Header = false;
  /** True where the kernel delivers IPv4 messages without verifying their checksum. */
  bool needsChecksumVerification = false;
};

/** The Internet checksum of RFC 1071. It is 0 over a message that includes a valid one. */
uint16_t computeChecksum(ByteSpan bytes);

std::vector<uint8_t> buildEchoRequest(IpVersion version, uint16_t identifier, uint16_t wireSeq,
                                      int payloadBytes);

/** Empty for a malformed or unrelated datagram, and for a reply with an altered payload. */
std::optional<IcmpMessage> parseDatagram(ByteSpan datagram, const IpAddress& source,
                                         DatagramFormat format);

/** Parses an ICMP error whose `request` starts at the ICMP header of the quoted packet. */
std::optional<IcmpMessage> parseIcmpError(uint8_t type, uint8_t code, const IpAddress& destination,
                                          ByteSpan request);

}  // namespace pingtone
