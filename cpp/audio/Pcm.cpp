#include "audio/Pcm.h"

#include <algorithm>
#include <bit>
#include <cstdlib>
#include <string_view>

namespace pingtone {

int getPeak(std::span<const std::int16_t> samples) {
  int peak = 0;
  for (const std::int16_t sample : samples) {
    peak = std::max(peak, std::abs(sample));
  }
  return peak;
}

std::string encodeBase64(std::span<const std::int16_t> samples) {
  static_assert(std::endian::native == std::endian::little);
  constexpr std::string_view kAlphabet =
      "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";

  const auto bytes = std::as_bytes(samples);
  std::string text((bytes.size() + 2) / 3 * 4, '=');
  std::size_t length = 0;
  unsigned bits = 0;
  unsigned bitCount = 0;
  for (const std::byte byte : bytes) {
    bits = (bits << 8U) | std::to_integer<unsigned>(byte);
    bitCount += 8;
    while (bitCount >= 6) {
      bitCount -= 6;
      text[length++] = kAlphabet[(bits >> bitCount) & 63U];
    }
  }
  if (bitCount > 0) {
    text[length] = kAlphabet[(bits << (6 - bitCount)) & 63U];
  }
  return text;
}

}  // namespace pingtone
