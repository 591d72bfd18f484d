#include "audio/ToneSynthesizer.h"

#include <gtest/gtest.h>

#include <array>
#include <functional>
#include <limits>
#include <random>
#include <stdexcept>

#include "audio/SignalAnalysis.test.h"

namespace pingtone::test {
namespace {

constexpr std::array kVoices{"sine", "triangle", "square", "pluck"};
constexpr std::array kFrequenciesHz{400.0, 733.3, 1200.0};

Signal renderTone(std::string_view voice, double frequencyHz, double volume = 1) {
  return decodeSignal(ToneSynthesizer().renderTone(voice, frequencyHz, 120, volume, 0));
}

Signal renderLossTone(double volume = 1) {
  return decodeSignal(ToneSynthesizer().renderLossTone(volume, 0));
}

/** Relative to the fundamental of a 400 Hz tone. */
double measureHarmonic(std::span<const double> signal, int harmonicNumber) {
  return measureAmplitude(signal, 400.0 * harmonicNumber) / measureAmplitude(signal, 400);
}

void expectSilentEnds(const Signal& signal) {
  EXPECT_EQ(signal.front(), 0);
  EXPECT_EQ(signal.back(), 0);
  EXPECT_LT(measurePeak(std::span(signal).first(8)), 0.005);
  EXPECT_LT(measurePeak(std::span(signal).last(48)), 0.001);
}

class VoiceTest : public testing::TestWithParam<const char*> {};

INSTANTIATE_TEST_SUITE_P(Voices, VoiceTest, testing::ValuesIn(kVoices),
                         [](const auto& voiceInfo) { return std::string(voiceInfo.param); });

TEST_P(VoiceTest, HasTheRequestedFrequencyWithinOnePercent) {
  for (const double frequencyHz : kFrequenciesHz) {
    EXPECT_NEAR(measureDominantFrequencyHz(renderTone(GetParam(), frequencyHz)), frequencyHz,
                frequencyHz / 100);
  }
}

TEST_P(VoiceTest, HasTheRequestedDuration) {
  for (const double durationMs : {20, 120, 200}) {
    const auto base64 = ToneSynthesizer().renderTone(GetParam(), 800, durationMs, 1, 0);
    EXPECT_EQ(decodeSignal(base64).size(), durationMs * 48);
  }
}

TEST_P(VoiceTest, StartsAndEndsInSilence) {
  for (const double frequencyHz : kFrequenciesHz) {
    expectSilentEnds(renderTone(GetParam(), frequencyHz));
  }
}

TEST_P(VoiceTest, MatchesTheLevelOfTheSineWithinHalfADecibel) {
  const double sineRms = measureRms(renderTone("sine", 800));
  for (const double frequencyHz : kFrequenciesHz) {
    EXPECT_NEAR(toDecibels(measureRms(renderTone(GetParam(), frequencyHz)) / sineRms), 0, 0.5);
  }
}

TEST_P(VoiceTest, ExceedsMinus15DbfsRmsAtFullVolume) {
  EXPECT_GT(toDecibels(measureRms(renderTone(GetParam(), 1200))), -15);
}

TEST_P(VoiceTest, IsBandLimited) {
  const Signal signal = renderTone(GetParam(), 1170);
  EXPECT_LT(toDecibels(measureBandRms(signal, 13000, 24000) / measureRms(signal)), -70);
}

TEST_P(VoiceTest, HasNoAliasesBetweenItsHarmonics) {
  const Signal signal = renderTone(GetParam(), 3700);
  EXPECT_LT(toDecibels(measureBandRms(signal, 20, 2700) / measureRms(signal)), -55);
}

TEST_P(VoiceTest, KeepsItsLevelAtTheShortestIntervalAmongLossTones) {
  ToneSynthesizer synthesizer;
  const Signal tone = renderTone(GetParam(), 400);
  const Signal lossTone = renderLossTone();
  double timeMs = 0;
  for (const bool isLost : {false, false, true, true, false, true, false}) {
    const auto base64 = isLost ? synthesizer.renderLossTone(1, timeMs)
                               : synthesizer.renderTone(GetParam(), 400, 120, 1, timeMs);
    EXPECT_NEAR(toDecibels(measureRms(decodeSignal(base64)) / measureRms(isLost ? lossTone : tone)),
                0, 0.5);
    timeMs += 200;
  }
}

TEST(ToneSynthesizer, SineHasNoHarmonics) {
  const Signal signal = renderTone("sine", 400);
  for (const int harmonicNumber : {2, 3, 4, 5}) {
    EXPECT_LT(measureHarmonic(signal, harmonicNumber), 0.002);
  }
}

TEST(ToneSynthesizer, TriangleHasOddHarmonicsOfInverseSquareAmplitude) {
  const Signal signal = renderTone("triangle", 400);
  EXPECT_LT(measureHarmonic(signal, 2), 0.002);
  EXPECT_NEAR(measureHarmonic(signal, 3), 1.0 / 9, 0.003);
  EXPECT_LT(measureHarmonic(signal, 4), 0.002);
  EXPECT_NEAR(measureHarmonic(signal, 5), 1.0 / 25, 0.003);
}

TEST(ToneSynthesizer, SquareHasOddHarmonicsOfInverseAmplitude) {
  const Signal signal = renderTone("square", 400);
  EXPECT_LT(measureHarmonic(signal, 2), 0.002);
  EXPECT_NEAR(measureHarmonic(signal, 3), 1.0 / 3, 0.005);
  EXPECT_LT(measureHarmonic(signal, 4), 0.002);
  EXPECT_NEAR(measureHarmonic(signal, 5), 1.0 / 5, 0.005);
}

TEST(ToneSynthesizer, PluckHasEvenAndOddHarmonicsThatDecayFirst) {
  const Signal signal = renderTone("pluck", 400);
  for (const int harmonicNumber : {2, 3, 4}) {
    const double early = measureHarmonic(sliceSignal(signal, 5, 25), harmonicNumber);
    const double late = measureHarmonic(sliceSignal(signal, 55, 75), harmonicNumber);
    EXPECT_GT(early, 0.1);
    EXPECT_LT(late, early / 3);
  }
}

TEST(ToneSynthesizer, LossToneLasts200Ms) {
  EXPECT_EQ(renderLossTone().size(), 9600U);
}

TEST(ToneSynthesizer, LossToneStartsAndEndsInSilence) {
  expectSilentEnds(renderLossTone());
}

TEST(ToneSynthesizer, LossToneFallsFrom80Hz) {
  const Signal signal = renderLossTone();
  const double startHz = measureFundamentalHz(sliceSignal(signal, 0, 35), 45, 88);
  const double middleHz = measureFundamentalHz(sliceSignal(signal, 80, 120), 45, 88);
  const double endHz = measureFundamentalHz(sliceSignal(signal, 145, 190), 45, 88);
  EXPECT_NEAR(startHz, 78, 2);
  EXPECT_LT(middleHz, startHz - 8);
  EXPECT_LT(endHz, middleHz - 8);
}

TEST(ToneSynthesizer, LossToneIsAudibleOnASpeakerThatStartsAt300Hz) {
  const double lossRms = measureBandRms(renderLossTone(), 300, 2000);
  EXPECT_GT(toDecibels(lossRms / measureRms(renderTone("sine", 800))), -9);
}

TEST(ToneSynthesizer, HalfVolumeIsTenDecibelsLower) {
  EXPECT_NEAR(
      toDecibels(measureRms(renderTone("sine", 800, 0.5)) / measureRms(renderTone("sine", 800))),
      -10, 0.1);
  EXPECT_NEAR(toDecibels(measureRms(renderLossTone(0.5)) / measureRms(renderLossTone())), -10, 0.1);
}

TEST(ToneSynthesizer, RendersNothingAtZeroVolume) {
  EXPECT_TRUE(renderTone("sine", 800, 0).empty());
  EXPECT_TRUE(renderLossTone(0).empty());
}

class OverlapTest : public testing::TestWithParam<unsigned> {};

INSTANTIATE_TEST_SUITE_P(Seeds, OverlapTest, testing::Range(1U, 6U));

TEST_P(OverlapTest, NeverClipsUnderRandomTimingAndOutputLatency) {
  constexpr int kToneCount = 200;
  constexpr double kMaxSpacingMs = 150;
  std::mt19937 generator(GetParam());
  std::uniform_real_distribution<double> random;
  ToneSynthesizer synthesizer;
  // Magnitudes are summed: the worst case over all phase relations.
  Signal mix(getSampleCount((kToneCount * kMaxSpacingMs) + 300));
  double timeMs = 0;
  for (int toneIndex = 0; toneIndex < kToneCount; ++toneIndex) {
    timeMs += kMaxSpacingMs * std::pow(random(generator), 2);
    const char* voice = kVoices.at(generator() % kVoices.size());
    const double frequencyHz = 400 + (800 * random(generator));
    const auto base64 = random(generator) < 0.3
                            ? synthesizer.renderLossTone(1, timeMs)
                            : synthesizer.renderTone(voice, frequencyHz, 120, 1, timeMs);
    const double latencyMs = OverlapLimiter::kLatencyMarginMs * std::round(random(generator));
    std::size_t index = getSampleCount(timeMs + latencyMs);
    for (const double sample : decodeSignal(base64)) {
      mix.at(index++) += std::abs(sample);
    }
  }
  EXPECT_LE(std::lround(measurePeak(mix) * kFullScale), kFullScale);
  EXPECT_GT(measurePeak(mix), 0.9);
}

std::string getErrorMessage(const std::function<void()>& action) {
  try {
    action();
  } catch (const std::invalid_argument& error) {
    return error.what();
  }
  return "no error";
}

TEST(ToneSynthesizer, RejectsAnUnknownVoice) {
  EXPECT_EQ(getErrorMessage([] { renderTone("saw", 800); }),
            "voice must be sine, triangle, square or pluck, received \"saw\"");
}

TEST(ToneSynthesizer, RejectsAnOutOfRangeFrequency) {
  EXPECT_EQ(getErrorMessage([] { renderTone("sine", 4000.5); }),
            "frequencyHz must be from 200 to 4000, received 4000.5");
}

TEST(ToneSynthesizer, RejectsAnOutOfRangeDuration) {
  EXPECT_EQ(getErrorMessage([] { ToneSynthesizer().renderTone("sine", 800, 201, 1, 0); }),
            "durationMs must be from 20 to 200, received 201");
}

TEST(ToneSynthesizer, RejectsAnOutOfRangeVolume) {
  EXPECT_EQ(getErrorMessage([] { renderTone("sine", 800, -0.1); }),
            "volume must be from 0 to 1, received -0.1");
  EXPECT_EQ(getErrorMessage([] { renderLossTone(std::nan("")); }),
            "volume must be from 0 to 1, received nan");
}

TEST(ToneSynthesizer, RejectsAnInfiniteTime) {
  EXPECT_EQ(getErrorMessage([] {
              ToneSynthesizer().renderLossTone(1, std::numeric_limits<double>::infinity());
            }),
            "timeMs must be finite, received inf");
}

}  // namespace
}  // namespace pingtone::test
