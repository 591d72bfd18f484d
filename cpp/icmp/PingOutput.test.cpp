#include "icmp/PingOutput.h"

#include <gtest/gtest.h>

#include "support/OutcomePrinter.h"

namespace pingtone {
namespace {

TEST(PingOutput, ParsesAReplyAfterTheHeader) {
  EXPECT_EQ(parsePingOutput("PING 192.0.2.2 (192.0.2.2) 56(84) bytes of data.\n"
                            "64 bytes from 192.0.2.2: icmp_seq=1 ttl=64 time=0.045 ms\n"),
            ProbeOutcome::createSuccess(0.045, 64));
}

TEST(PingOutput, ParsesAWholeNumberOfMilliseconds) {
  EXPECT_EQ(parsePingOutput("24 bytes from 2001:db8::2: icmp_seq=1 ttl=0 time=0 ms\n"),
            ProbeOutcome::createSuccess(0, 24));
}

TEST(PingOutput, IgnoresAnUnterminatedLine) {
  EXPECT_FALSE(parsePingOutput("64 bytes from 192.0.2.2: icmp_seq=1 ttl=64 time=12 ms"));
}

TEST(PingOutput, IgnoresTheTimeInTheSummary) {
  EXPECT_FALSE(parsePingOutput("1 packets transmitted, 0 received, 100% packet loss, time 0ms\n"));
}

TEST(PingOutput, IgnoresAReplyWithABadChecksum) {
  EXPECT_FALSE(parsePingOutput("64 bytes from 192.0.2.2: ttl=64 time=1.5 ms (BAD CHECKSUM!)\n"));
}

TEST(PingOutput, ParsesAReplyAfterARedirect) {
  EXPECT_EQ(parsePingOutput("From 192.0.2.254: icmp_seq=1 Redirect Host(New nexthop: 192.0.2.9)\n"
                            "64 bytes from 192.0.2.2: icmp_seq=1 ttl=64 time=12.5 ms\n"),
            ProbeOutcome::createSuccess(12.5, 64));
}

TEST(PingOutput, TreatsAnUnreachableNetworkAsUnanswered) {
  EXPECT_FALSE(parsePingOutput("connect: Network is unreachable\n"));
}

TEST(PingOutput, ReportsADeniedSocket) {
  EXPECT_EQ(parsePingOutput("ping: icmp open socket: Operation not permitted\n"),
            ProbeOutcome::createError(ErrorReason::notPermitted));
}

TEST(PingOutput, ReportsAnyOtherSendError) {
  EXPECT_EQ(parsePingOutput("ping: sendmsg: No buffer space available\n"),
            ProbeOutcome::createError(ErrorReason::sendFailed));
}

}  // namespace
}  // namespace pingtone
