#include "icmp/IpAddress.h"

#include <gtest/gtest.h>

namespace pingtone {
namespace {

std::string normalizeLiteral(const std::string& text) {
  const auto address = IpAddress::parse(text);
  return address ? address->toString() : "invalid";
}

TEST(IpAddress, KeepsAZone) {
  EXPECT_EQ(normalizeLiteral("FE80::1%lo"), "fe80::1%lo");
}

TEST(IpAddress, AcceptsANumericZone) {
  EXPECT_EQ(normalizeLiteral("fe80::1%1"), "fe80::1%lo");
}

TEST(IpAddress, ConvertsAMappedAddressToIpv4) {
  EXPECT_EQ(normalizeLiteral("::ffff:192.0.2.2"), "192.0.2.2");
}

TEST(IpAddress, RejectsMalformedLiterals) {
  for (const char* text : {"", "1.2.3", "999.1.1.1", "0x7f000001", "192.0.2.2%lo", "fe80::1%",
                           "fe80::1%unknown0", "[::1]", "-c 5"}) {
    EXPECT_EQ(normalizeLiteral(text), "invalid") << text;
  }
}

}  // namespace
}  // namespace pingtone
