#pragma once

#include <cstdint>
#include <optional>
#include <vector>

#include "icmp/IcmpPacket.h"
#include "icmp/IpAddress.h"

namespace pingtone::test {

using Bytes = std::vector<uint8_t>;

/** An ICMP message with its addresses, which a test can alter before it is serialized. */
struct IcmpPacket {
  IpAddress source;
  IpAddress destination;
  uint8_t type = 0;
  uint8_t code = 0;
  uint16_t identifier = 0;
  uint16_t wireSeq = 0;
  Bytes payload;
  bool hasValidChecksum = true;
};

/** Empty unless `ipPacket` is an unfragmented echo request. */
std::optional<IcmpPacket> parseEchoRequest(ByteSpan ipPacket);

/** The packet with its IP header and checksums. */
Bytes serializePacket(const IcmpPacket& packet);

IcmpPacket createReply(const IcmpPacket& request);

/** A router's error that quotes `request`, for `unreachable`, `ttlExceeded` or `tooLarge`. */
IcmpPacket createError(const IcmpPacket& request, ErrorReason reason);

/** Throws unless `text` is a literal. */
IpAddress parseAddress(const std::string& text);

}  // namespace pingtone::test
