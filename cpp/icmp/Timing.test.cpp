#include "icmp/Timing.h"

#include <gtest/gtest.h>

namespace pingtone {
namespace {

using std::chrono::milliseconds;

PacketTime createTime(int monotonicMs, int wallMs, std::optional<int> kernelMs) {
  return {.sample = {milliseconds(monotonicMs), milliseconds(wallMs), milliseconds(monotonicMs)},
          .kernelWallTime = kernelMs ? std::optional(milliseconds(*kernelMs)) : std::nullopt};
}

TEST(ComputeRtt, UsesBothKernelTimestamps) {
  EXPECT_EQ(computeRtt(createTime(0, 5000, 5002), createTime(300, 5300, 5022)), milliseconds(20));
}

TEST(ComputeRtt, UsesTheSendCallWithoutATransmitTimestamp) {
  EXPECT_EQ(computeRtt(createTime(0, 5000, {}), createTime(300, 5300, 5022)), milliseconds(22));
}

TEST(ComputeRtt, AcceptsZero) {
  EXPECT_EQ(computeRtt(createTime(0, 5000, 5001), createTime(3, 5003, 5001)), milliseconds(0));
}

TEST(ComputeRtt, IgnoresAForwardClockStep) {
  EXPECT_EQ(computeRtt(createTime(0, 5000, 5000), createTime(20, 9020, 9020)), milliseconds(20));
}

TEST(ComputeRtt, IgnoresABackwardClockStepSmallerThanTheRtt) {
  EXPECT_EQ(computeRtt(createTime(0, 5000, 5000), createTime(20, 5005, 5005)), milliseconds(20));
}

TEST(ComputeRtt, IgnoresATimestampBeforeTheSend) {
  EXPECT_EQ(computeRtt(createTime(0, 5000, 5000), createTime(20, 5020, 0)), milliseconds(20));
}

TEST(ComputeRtt, DoesNotTreatAPreemptionBetweenClockReadingsAsAStep) {
  PacketTime received = createTime(30, 5030, 5020);
  received.sample.monotonicAfter = milliseconds(90);
  EXPECT_EQ(computeRtt(createTime(0, 5000, 5000), received), milliseconds(20));
}

}  // namespace
}  // namespace pingtone
