#include "audio/OverlapLimiter.h"

#include <gtest/gtest.h>

namespace pingtone {
namespace {

Pcm createConstantTone(std::int16_t level) {
  Pcm samples(getSampleCount(120), level);
  return samples;
}

TEST(OverlapLimiter, LeavesALoneToneUnchanged) {
  OverlapLimiter limiter;
  const Pcm tone = createConstantTone(kFullScale);
  EXPECT_EQ(limiter.limitTone(tone, 0), tone);
}

TEST(OverlapLimiter, AttenuatesAToneToTheRemainingHeadroom) {
  OverlapLimiter limiter;
  limiter.limitTone(createConstantTone(20000), 0);
  EXPECT_EQ(getPeak(limiter.limitTone(createConstantTone(20000), 10)), kFullScale - 20000);
}

TEST(OverlapLimiter, DropsAToneThatWouldBeMasked) {
  OverlapLimiter limiter;
  limiter.limitTone(createConstantTone(30000), 0);
  EXPECT_TRUE(limiter.limitTone(createConstantTone(30000), 10).empty());
}

TEST(OverlapLimiter, DropsAFifthOverlappingTone) {
  OverlapLimiter limiter;
  const Pcm tone = createConstantTone(100);
  for (const double timeMs : {0, 1, 2, 3}) {
    EXPECT_EQ(limiter.limitTone(tone, timeMs), tone);
  }
  EXPECT_TRUE(limiter.limitTone(tone, 4).empty());
}

TEST(OverlapLimiter, ReservesHeadroomUntilTheLatencyMarginHasPassed) {
  OverlapLimiter limiter;
  const Pcm tone = createConstantTone(kFullScale);
  limiter.limitTone(tone, 0);
  EXPECT_TRUE(limiter.limitTone(tone, 219).empty());
  EXPECT_EQ(limiter.limitTone(tone, 220), tone);
}

TEST(OverlapLimiter, ReleasesHeadroomWhenTheClockRestarts) {
  OverlapLimiter limiter;
  const Pcm tone = createConstantTone(kFullScale);
  limiter.limitTone(tone, 60000);
  EXPECT_EQ(limiter.limitTone(tone, 5), tone);
}

}  // namespace
}  // namespace pingtone
