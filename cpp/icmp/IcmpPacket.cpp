#include "icmp/IcmpPacket.h"

#include <netinet/in.h>

namespace pingtone {
namespace {

struct IcmpTypes {
  uint8_t echoRequest;
  uint8_t echoReply;
  uint8_t unreachable;
  uint8_t timeExceeded;
  uint8_t parameterProblem;
};

constexpr IcmpTypes kIpv4Types{
    .echoRequest = 8, .echoReply = 0, .unreachable = 3, .timeExceeded = 11, .parameterProblem = 12};
constexpr IcmpTypes kIpv6Types{.echoRequest = 128,
                               .echoReply = 129,
                               .unreachable = 1,
                               .timeExceeded = 3,
                               .parameterProblem = 4};
constexpr uint8_t kIpv4FragmentationNeededCode = 4;
constexpr uint8_t kIpv6PacketTooBigType = 2;

constexpr size_t kHeaderBytes = kIcmpHeaderBytes;
constexpr size_t kChecksumOffset = 2;
constexpr size_t kIdentifierOffset = 4;
constexpr size_t kSeqOffset = 6;

struct IpPacket {
  IpAddress destination;
  ByteSpan icmpBytes;
};

const IcmpTypes& getTypes(IpVersion version) {
  return version == IpVersion::v4 ? kIpv4Types : kIpv6Types;
}

uint16_t readUint16(ByteSpan bytes, size_t offset) {
  return static_cast<uint16_t>((bytes[offset] << 8) | bytes[offset + 1]);
}

void writeUint16(std::vector<uint8_t>& bytes, size_t offset, uint16_t value) {
  bytes[offset] = static_cast<uint8_t>(value >> 8);
  bytes[offset + 1] = static_cast<uint8_t>(value);
}

uint8_t getPayloadByte(size_t index) {
  return static_cast<uint8_t>(index);
}

bool isPayloadIntact(ByteSpan payload) {
  for (size_t index = 0; index < payload.size(); ++index) {
    if (payload[index] != getPayloadByte(index)) {
      return false;
    }
  }
  return true;
}

// Darwin rewrites the total length field, so the size comes from `bytes` alone.
std::optional<IpPacket> parseIpv4Packet(ByteSpan bytes) {
  constexpr size_t kMinHeaderBytes = 20;
  constexpr size_t kProtocolOffset = 9;
  constexpr size_t kDestinationOffset = 16;
  if (bytes.size() < kMinHeaderBytes || bytes[0] >> 4 != 4 ||
      bytes[kProtocolOffset] != IPPROTO_ICMP) {
    return std::nullopt;
  }
  const size_t headerBytes = static_cast<size_t>(bytes[0] & 0x0f) * 4;
  if (headerBytes < kMinHeaderBytes || headerBytes > bytes.size()) {
    return std::nullopt;
  }
  return IpPacket{IpAddress::fromBytes(bytes.subspan(kDestinationOffset, 4)),
                  bytes.subspan(headerBytes)};
}

std::optional<IpPacket> parseIpv6Packet(ByteSpan bytes) {
  constexpr size_t kFixedHeaderBytes = 40;
  constexpr size_t kFragmentHeaderBytes = 8;
  constexpr size_t kNextHeaderOffset = 6;
  constexpr size_t kDestinationOffset = 24;
  if (bytes.size() < kFixedHeaderBytes || bytes[0] >> 4 != 6) {
    return std::nullopt;
  }
  uint8_t nextHeader = bytes[kNextHeaderOffset];
  ByteSpan payload = bytes.subspan(kFixedHeaderBytes);
  if (nextHeader == IPPROTO_FRAGMENT && payload.size() >= kFragmentHeaderBytes) {
    const bool isFirstFragment = readUint16(payload, 2) >> 3 == 0;
    if (!isFirstFragment) {
      return std::nullopt;
    }
    nextHeader = payload[0];
    payload = payload.subspan(kFragmentHeaderBytes);
  }
  if (nextHeader != IPPROTO_ICMPV6) {
    return std::nullopt;
  }
  return IpPacket{IpAddress::fromBytes(bytes.subspan(kDestinationOffset, 16)), payload};
}

/** Empty for messages that do not end a probe, such as redirects. */
std::optional<ErrorReason> classifyIcmpError(IpVersion version, uint8_t type, uint8_t code) {
  const IcmpTypes& types = getTypes(version);
  const bool isTooLarge = version == IpVersion::v4
                              ? type == types.unreachable && code == kIpv4FragmentationNeededCode
                              : type == kIpv6PacketTooBigType;
  if (isTooLarge) {
    return ErrorReason::tooLarge;
  }
  if (type == types.unreachable) {
    return ErrorReason::unreachable;
  }
  if (type == types.timeExceeded) {
    return ErrorReason::ttlExceeded;
  }
  if (type == types.parameterProblem) {
    return ErrorReason::sendFailed;
  }
  return std::nullopt;
}

std::optional<IcmpMessage> parseIcmpMessage(ByteSpan message, const IpAddress& source) {
  if (message.size() < kHeaderBytes) {
    return std::nullopt;
  }
  const IpVersion version = source.getVersion();
  const uint8_t type = message[0];
  const uint8_t code = message[1];
  const ByteSpan body = message.subspan(kHeaderBytes);
  if (type != getTypes(version).echoReply) {
    const auto quoted = version == IpVersion::v4 ? parseIpv4Packet(body) : parseIpv6Packet(body);
    return quoted ? parseIcmpError(type, code, quoted->destination, quoted->icmpBytes)
                  : std::nullopt;
  }
  if (code != 0 || !isPayloadIntact(body)) {
    return std::nullopt;
  }
  return IcmpMessage{.peer = source,
                     .identifier = readUint16(message, kIdentifierOffset),
                     .wireSeq = readUint16(message, kSeqOffset),
                     .payloadBytes = static_cast<int>(body.size()),
                     .error = std::nullopt};
}

}  // namespace

uint16_t computeChecksum(ByteSpan bytes) {
  uint64_t sum = 0;
  for (size_t index = 0; index < bytes.size(); ++index) {
    sum += static_cast<uint64_t>(bytes[index]) << (index % 2 == 0 ? 8 : 0);
  }
  while (sum > 0xffff) {
    sum = (sum & 0xffff) + (sum >> 16);
  }
  return static_cast<uint16_t>(~sum);
}

std::vector<uint8_t> buildEchoRequest(IpVersion version, uint16_t identifier, uint16_t wireSeq,
                                      int payloadBytes) {
  std::vector<uint8_t> packet(kHeaderBytes + static_cast<size_t>(payloadBytes));
  packet[0] = getTypes(version).echoRequest;
  writeUint16(packet, kIdentifierOffset, identifier);
  writeUint16(packet, kSeqOffset, wireSeq);
  for (size_t index = kHeaderBytes; index < packet.size(); ++index) {
    packet[index] = getPayloadByte(index - kHeaderBytes);
  }
  // The ICMPv6 checksum covers the source address, so every kernel computes it.
  if (version == IpVersion::v4) {
    writeUint16(packet, kChecksumOffset, computeChecksum(packet));
  }
  return packet;
}

std::optional<IcmpMessage> parseDatagram(ByteSpan datagram, const IpAddress& source,
                                         DatagramFormat format) {
  ByteSpan message = datagram;
  if (format.hasIpv4Header) {
    const auto packet = parseIpv4Packet(datagram);
    if (!packet) {
      return std::nullopt;
    }
    message = packet->icmpBytes;
  }
  if (format.needsChecksumVerification && computeChecksum(message) != 0) {
    return std::nullopt;
  }
  return parseIcmpMessage(message, source);
}

std::optional<IcmpMessage> parseIcmpError(uint8_t type, uint8_t code, const IpAddress& destination,
                                          ByteSpan request) {
  const IpVersion version = destination.getVersion();
  const auto reason = classifyIcmpError(version, type, code);
  if (!reason || request.size() < kHeaderBytes || request[0] != getTypes(version).echoRequest) {
    return std::nullopt;
  }
  return IcmpMessage{.peer = destination,
                     .identifier = readUint16(request, kIdentifierOffset),
                     .wireSeq = readUint16(request, kSeqOffset),
                     .error = reason};
}

}  // namespace pingtone
