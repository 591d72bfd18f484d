#pragma once

#include <chrono>
#include <ctime>
#include <optional>

namespace pingtone {

using Nanoseconds = std::chrono::nanoseconds;

/** Counts device sleep and ignores wall-clock steps. */
Nanoseconds getMonotonicTime();
/** The clock of the kernel's packet timestamps. */
Nanoseconds getWallTime();

Nanoseconds toNanoseconds(const timespec& time);
double toMilliseconds(Nanoseconds duration);

/** The wall time between two monotonic readings, which bound the effect of a preemption. */
struct ClockSample {
  Nanoseconds monotonicBefore{};
  Nanoseconds wall{};
  Nanoseconds monotonicAfter{};
};

ClockSample sampleClocks();

/** When a packet left or arrived. */
struct PacketTime {
  /** Taken just before the send call, or just after the receive call. */
  ClockSample sample;
  std::optional<Nanoseconds> kernelWallTime;
};

/** Uses the kernel timestamps, unless the wall clock stepped or they are implausible. */
Nanoseconds computeRtt(const PacketTime& sent, const PacketTime& received);

}  // namespace pingtone
