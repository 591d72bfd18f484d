#include "audio/Pcm.h"

#include <gtest/gtest.h>

namespace pingtone {
namespace {

TEST(Pcm, EncodesLittleEndianBytesWithPadding) {
  EXPECT_EQ(encodeBase64(Pcm{}), "");
  EXPECT_EQ(encodeBase64(Pcm{0x6F66}), "Zm8=");
  EXPECT_EQ(encodeBase64(Pcm{0x6F66, 0x626F}), "Zm9vYg==");
  EXPECT_EQ(encodeBase64(Pcm{0x6F66, 0x626F, 0x7261}), "Zm9vYmFy");
}

TEST(Pcm, EncodesNegativeSamplesAsTwosComplement) {
  EXPECT_EQ(encodeBase64(Pcm{-1, -32768, -2}), "//8AgP7/");
}

TEST(Pcm, IncludesNegativeSamplesInThePeak) {
  EXPECT_EQ(getPeak(Pcm{5, -32768, 7}), 32768);
}

}  // namespace
}  // namespace pingtone
