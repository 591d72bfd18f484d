#include "support/IpPackets.h"

#include <netinet/icmp6.h>
#include <netinet/ip_icmp.h>

#include <stdexcept>

namespace pingtone::test {
namespace {

constexpr uint8_t kHopLimit = 64;

bool isIpv4(const IcmpPacket& packet) {
  return packet.source.getVersion() == IpVersion::v4;
}

void appendBytes(Bytes& bytes, ByteSpan suffix) {
  bytes.insert(bytes.end(), suffix.begin(), suffix.end());
}

uint16_t readUint16(ByteSpan bytes, size_t offset) {
  return static_cast<uint16_t>((bytes[offset] << 8) | bytes[offset + 1]);
}

void writeUint16(Bytes& bytes, size_t offset, size_t value) {
  bytes[offset] = static_cast<uint8_t>(value >> 8);
  bytes[offset + 1] = static_cast<uint8_t>(value);
}

void appendAddresses(Bytes& bytes, const IcmpPacket& packet) {
  appendBytes(bytes, packet.source.getBytes());
  appendBytes(bytes, packet.destination.getBytes());
}

Bytes serializeMessage(const IcmpPacket& packet) {
  Bytes message{packet.type, packet.code, 0, 0, 0, 0, 0, 0};
  writeUint16(message, 4, packet.identifier);
  writeUint16(message, 6, packet.wireSeq);
  appendBytes(message, packet.payload);

  Bytes checksumInput;
  if (!isIpv4(packet)) {
    checksumInput = {0, 0, 0, IPPROTO_ICMPV6};
    writeUint16(checksumInput, 0, message.size());
    appendAddresses(checksumInput, packet);
  }
  appendBytes(checksumInput, message);
  writeUint16(message, 2, computeChecksum(checksumInput) ^ (packet.hasValidChecksum ? 0U : 1U));
  return message;
}

}  // namespace

std::optional<IcmpPacket> parseEchoRequest(ByteSpan ipPacket) {
  const bool hasIpv4Header = ipPacket[0] >> 4 == 4;
  const size_t headerBytes = hasIpv4Header ? 20 : 40;
  const size_t addressBytes = hasIpv4Header ? 4 : 16;
  const bool isIcmp = hasIpv4Header ? ipPacket[9] == IPPROTO_ICMP : ipPacket[6] == IPPROTO_ICMPV6;
  const ByteSpan message = ipPacket.subspan(headerBytes);
  if (!isIcmp || message[0] != (hasIpv4Header ? ICMP_ECHO : ICMP6_ECHO_REQUEST)) {
    return std::nullopt;
  }
  const ByteSpan addresses = ipPacket.first(headerBytes).last(2 * addressBytes);
  return IcmpPacket{.source = IpAddress::fromBytes(addresses.first(addressBytes)),
                    .destination = IpAddress::fromBytes(addresses.last(addressBytes)),
                    .type = message[0],
                    .identifier = readUint16(message, 4),
                    .wireSeq = readUint16(message, 6),
                    .payload = Bytes(message.begin() + kIcmpHeaderBytes, message.end())};
}

Bytes serializePacket(const IcmpPacket& packet) {
  const Bytes message = serializeMessage(packet);
  Bytes bytes;
  if (isIpv4(packet)) {
    bytes = {0x45, 0, 0, 0, 0, 0, 0, 0, kHopLimit, IPPROTO_ICMP, 0, 0};
    appendAddresses(bytes, packet);
    writeUint16(bytes, 2, bytes.size() + message.size());
    writeUint16(bytes, 10, computeChecksum(bytes));
  } else {
    bytes = {0x60, 0, 0, 0, 0, 0, IPPROTO_ICMPV6, kHopLimit};
    appendAddresses(bytes, packet);
    writeUint16(bytes, 4, message.size());
  }
  appendBytes(bytes, message);
  return bytes;
}

IcmpPacket createReply(const IcmpPacket& request) {
  IcmpPacket reply = request;
  std::swap(reply.source, reply.destination);
  reply.type = isIpv4(request) ? ICMP_ECHOREPLY : ICMP6_ECHO_REPLY;
  return reply;
}

IcmpPacket createError(const IcmpPacket& request, ErrorReason reason) {
  const bool isV4 = isIpv4(request);
  IcmpPacket error{.source = parseAddress(isV4 ? "192.0.2.254" : "2001:db8::fe"),
                   .destination = request.source,
                   .payload = serializePacket(request)};
  if (reason == ErrorReason::ttlExceeded) {
    error.type = isV4 ? ICMP_TIME_EXCEEDED : ICMP6_TIME_EXCEEDED;
  } else if (reason == ErrorReason::tooLarge) {
    error.type = isV4 ? ICMP_DEST_UNREACH : ICMP6_PACKET_TOO_BIG;
    error.code = isV4 ? ICMP_FRAG_NEEDED : 0;
    // This field holds the next hop's MTU.
    error.wireSeq = 1280;
  } else {
    error.type = isV4 ? ICMP_DEST_UNREACH : ICMP6_DST_UNREACH;
    error.code = isV4 ? ICMP_HOST_UNREACH : ICMP6_DST_UNREACH_ADDR;
  }
  return error;
}

IpAddress parseAddress(const std::string& text) {
  const auto address = IpAddress::parse(text);
  if (!address) {
    throw std::invalid_argument("text must be an IP address, received " + text);
  }
  return *address;
}

}  // namespace pingtone::test
