#include "icmp/Timing.h"

#include "icmp/Platform.h"

namespace pingtone {
namespace {

constexpr Nanoseconds kStepTolerance = std::chrono::microseconds(100);
// NTP slews the wall clock by up to 500 ppm against Darwin's raw monotonic clock.
constexpr int kSlewDivisor = 2000;

Nanoseconds readClock(clockid_t clock) {
  timespec time{};
  clock_gettime(clock, &time);
  return toNanoseconds(time);
}

bool hasWallClockStepped(const ClockSample& first, const ClockSample& second) {
  const Nanoseconds minElapsed = second.monotonicBefore - first.monotonicAfter;
  const Nanoseconds maxElapsed = second.monotonicAfter - first.monotonicBefore;
  const Nanoseconds tolerance = kStepTolerance + maxElapsed / kSlewDivisor;
  const Nanoseconds wallElapsed = second.wall - first.wall;
  return wallElapsed < minElapsed - tolerance || wallElapsed > maxElapsed + tolerance;
}

}  // namespace

Nanoseconds getMonotonicTime() {
  return readClock(platform::getMonotonicClockId());
}

Nanoseconds getWallTime() {
  return readClock(CLOCK_REALTIME);
}

Nanoseconds toNanoseconds(const timespec& time) {
  return std::chrono::seconds(time.tv_sec) + Nanoseconds(time.tv_nsec);
}

double toMilliseconds(Nanoseconds duration) {
  return std::chrono::duration<double, std::milli>(duration).count();
}

ClockSample sampleClocks() {
  return {getMonotonicTime(), getWallTime(), getMonotonicTime()};
}

Nanoseconds computeRtt(const PacketTime& sent, const PacketTime& received) {
  const Nanoseconds elapsed = received.sample.monotonicAfter - sent.sample.monotonicBefore;
  if (hasWallClockStepped(sent.sample, received.sample)) {
    return elapsed;
  }
  const Nanoseconds rtt = received.kernelWallTime.value_or(received.sample.wall) -
                          sent.kernelWallTime.value_or(sent.sample.wall);
  return rtt >= Nanoseconds::zero() && rtt <= elapsed ? rtt : elapsed;
}

}  // namespace pingtone
