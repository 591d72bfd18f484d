#include <cstdlib>

#include "icmp/IcmpPacket.h"

using namespace pingtone;

// NOLINTNEXTLINE(readability-identifier-naming): libFuzzer's entry point.
extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
  const ByteSpan datagram(data, size);
  const IpAddress ipv4 = IpAddress::fromBytes(std::array<uint8_t, 4>{192, 0, 2, 2});
  const IpAddress ipv6 = IpAddress::fromBytes(std::array<uint8_t, 16>{0x20, 0x01, 0x0d, 0xb8});
  for (const auto& message :
       {parseDatagram(datagram, ipv4, {}), parseDatagram(datagram, ipv4, {.hasIpv4Header = true}),
        parseDatagram(datagram, ipv4, {.hasIpv4Header = true, .needsChecksumVerification = true}),
        parseDatagram(datagram, ipv6, {}), parseIcmpError(3, 1, ipv4, datagram)}) {
    if (message && static_cast<size_t>(message->payloadBytes) + kIcmpHeaderBytes > size) {
      std::abort();
    }
  }
  return 0;
}
