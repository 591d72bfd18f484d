#include <sanitizer/allocator_interface.h>

#include <deque>

#include "support/EngineFixture.h"

namespace pingtone::test {
namespace {

// Container capacity and the C library's caches. A leak of 16 bytes per cycle exceeds it.
constexpr size_t kHeapToleranceBytes = 4096;

class Stress : public EngineFixture {
 protected:
  void SetUp() override {
    startEngine(Permission::datagramSocket);
    for (int cycle = 0; cycle < 5; ++cycle) {
      runSessionCycle();
    }
    descriptorCount_ = countDescriptors();
    threadCount_ = countThreads();
    heapBytes_ = __sanitizer_get_current_allocated_bytes();
  }

  /** Resolves, exchanges a probe, and stops with a probe and a wait pending. */
  void runSessionCycle() {
    ASSERT_TRUE(resolveHost("localhost"));
    ASSERT_TRUE(openSession(kHostIpv4));
    ASSERT_EQ(exchangeProbe(1).status, ProbeStatus::ok);
    const auto probe = sendProbe(2);
    std::ignore = responder_->receiveRequest();
    engine_->waitUntil(1, toMilliseconds(getMonotonicTime()) + 3600000, [](bool /*isDue*/) {});
    engine_->cancelWait(1);
    engine_->closeSession();
    ASSERT_EQ(probe.waitForValue(), kDiscarded);
  }

  /** Returns the number of successes. */
  int sendOverlappingProbes(int probeCount) {
    constexpr size_t kMaxPendingCount = 50;
    std::deque<AsyncResult<ProbeOutcome>> probes;
    int successCount = 0;
    for (int seq = 1; seq <= probeCount || !probes.empty();) {
      if (seq <= probeCount && probes.size() < kMaxPendingCount) {
        probes.push_back(sendProbe(seq++));
      } else {
        successCount += probes.front().waitForValue().status == ProbeStatus::ok ? 1 : 0;
        probes.pop_front();
      }
    }
    return successCount;
  }

  // A lookup's thread ends shortly after its result.
  void expectBaseline() {
    flushEngine();
    EXPECT_EQ(countDescriptors(), descriptorCount_);
    EXPECT_TRUE(waitUntil([&] { return countThreads() <= threadCount_; }));
    EXPECT_TRUE(waitUntil([&] {
      return __sanitizer_get_current_allocated_bytes() <= heapBytes_ + kHeapToleranceBytes;
    })) << __sanitizer_get_current_allocated_bytes() - heapBytes_
        << " bytes above the baseline";
  }

 private:
  size_t descriptorCount_ = 0;
  size_t threadCount_ = 0;
  size_t heapBytes_ = 0;
};

TEST_F(Stress, Completes70000ProbesAcrossTheSequenceWrap) {
  ASSERT_TRUE(openSession("127.0.0.1"));
  EXPECT_EQ(sendOverlappingProbes(70000), 70000);
  engine_->closeSession();
  expectBaseline();
}

TEST_F(Stress, ReturnsToTheBaselineAfter500Sessions) {
  for (int cycle = 0; cycle < 500; ++cycle) {
    ASSERT_NO_FATAL_FAILURE(runSessionCycle());
  }
  expectBaseline();
}

}  // namespace
}  // namespace pingtone::test
