#include "icmp/IcmpPacket.h"

#include <gtest/gtest.h>

#include "support/IpPackets.h"

namespace pingtone::test {
namespace {

constexpr DatagramFormat kDarwinIpv4Format{.hasIpv4Header = true};

IcmpPacket createRequest(IpVersion version) {
  const bool isIpv4 = version == IpVersion::v4;
  return {.source = parseAddress(isIpv4 ? "192.0.2.1" : "2001:db8::1"),
          .destination = parseAddress(isIpv4 ? "192.0.2.2" : "2001:db8::2"),
          .type = static_cast<uint8_t>(isIpv4 ? 8 : 128),
          .identifier = 0x1234,
          .wireSeq = 7,
          .payload = {0, 1, 2}};
}

/** The wire sequence number of the message, or -1 when it is rejected. */
int parseWireSeq(ByteSpan datagram, const IpAddress& source, DatagramFormat format) {
  const auto message = parseDatagram(datagram, source, format);
  return message ? message->wireSeq : -1;
}

TEST(IcmpPacket, ComputesTheChecksumOfTheRfc1071Example) {
  EXPECT_EQ(computeChecksum(Bytes{0x00, 0x01, 0xf2, 0x03, 0xf4, 0xf5, 0xf6, 0xf7}), 0x220d);
}

TEST(IcmpPacket, BuildsAnIpv4RequestOfOddLengthWithItsChecksum) {
  EXPECT_EQ(buildEchoRequest(IpVersion::v4, 0x1234, 7, 3),
            (Bytes{8, 0, 0xe3, 0xc3, 0x12, 0x34, 0, 7, 0, 1, 2}));
}

TEST(IcmpPacket, IgnoresTheTotalLengthThatDarwinRewrites) {
  const IcmpPacket reply = createReply(createRequest(IpVersion::v4));
  Bytes datagram = serializePacket(reply);
  datagram[2] = 11;
  datagram[3] = 0;
  EXPECT_EQ(parseWireSeq(datagram, reply.source, kDarwinIpv4Format), 7);
}

TEST(IcmpPacket, SkipsIpv4Options) {
  const IcmpPacket reply = createReply(createRequest(IpVersion::v4));
  Bytes datagram = serializePacket(reply);
  datagram[0] = 0x46;
  datagram.insert(datagram.begin() + 20, {1, 1, 1, 1});
  EXPECT_EQ(parseWireSeq(datagram, reply.source, kDarwinIpv4Format), 7);
}

TEST(IcmpPacket, RejectsAnEchoRequest) {
  const IcmpPacket request = createRequest(IpVersion::v4);
  EXPECT_EQ(parseWireSeq(serializePacket(request), request.source, kDarwinIpv4Format), -1);
}

TEST(IcmpPacket, RejectsARedirect) {
  IcmpPacket redirect = createError(createRequest(IpVersion::v4), ErrorReason::unreachable);
  redirect.type = 5;
  EXPECT_EQ(parseWireSeq(serializePacket(redirect), redirect.source, kDarwinIpv4Format), -1);
}

TEST(IcmpPacket, RejectsAnErrorThatQuotesLessThanTheIcmpHeader) {
  const IcmpPacket error = createError(createRequest(IpVersion::v4), ErrorReason::unreachable);
  const Bytes datagram = serializePacket(error);
  for (size_t size = 0; size < 20 + 8 + 20 + 8; ++size) {
    EXPECT_EQ(parseWireSeq(ByteSpan(datagram).first(size), error.source, kDarwinIpv4Format), -1);
  }
}

TEST(IcmpPacket, FindsTheRequestBehindAQuotedIpv6FragmentHeader) {
  IcmpPacket error = createError(createRequest(IpVersion::v6), ErrorReason::unreachable);
  error.payload[6] = 44;
  error.payload.insert(error.payload.begin() + 40, {58, 0, 0, 1, 0, 0, 0, 9});
  const Bytes packet = serializePacket(error);
  EXPECT_EQ(parseWireSeq(ByteSpan(packet).subspan(40), error.source, {}), 7);
}

}  // namespace
}  // namespace pingtone::test
