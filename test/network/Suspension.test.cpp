#include <gmock/gmock.h>

#include "support/EngineFixture.h"
#include "support/EngineProcess.h"
#include "support/NetworkNamespace.h"

namespace pingtone::test {
namespace {

using testing::HasSubstr;

constexpr auto kProbeTimeout = std::chrono::milliseconds(2000);

/** Starts with the engine's process stopped by SIGSTOP while one probe is pending. */
class Suspension : public EngineFixture {
 protected:
  void SetUp() override {
    permitDatagramSockets();
    process_ = std::make_unique<EngineProcess>();
    process_->writeLine("1\topenSession\t192.0.2.2");
    ASSERT_THAT(process_->readLine(), HasSubstr("true"));
    request_ = sendRemoteProbe(1);
    // The answer to a later call shows that the probe's deadline is set.
    process_->writeLine("1\tresolveHost\t127.0.0.1");
    ASSERT_THAT(process_->readLine(), HasSubstr("127.0.0.1"));
    process_->suspendProcess();
  }

  IcmpPacket sendRemoteProbe(int seq) {
    process_->writeLine("1\tsendProbe\t192.0.2.2\t" + std::to_string(seq) + "\t56\t" +
                        std::to_string(kProbeTimeout.count()));
    return responder_->receiveRequest();
  }

  static void sleepPastDeadline() {
    std::this_thread::sleep_for(kProbeTimeout + EventLoop::kSuspensionThreshold +
                                std::chrono::milliseconds(100));
  }

  std::string resumeAndReadOutcome() {
    process_->resumeProcess();
    return process_->readLine();
  }

  std::unique_ptr<EngineProcess> process_;
  IcmpPacket request_;
};

TEST_F(Suspension, DiscardsAnUnansweredProbe) {
  sleepPastDeadline();
  EXPECT_THAT(resumeAndReadOutcome(), HasSubstr(R"("status":"discarded")"));
}

TEST_F(Suspension, AcceptsAReplyThatArrivedInTime) {
  responder_->sendPacket(createReply(request_));
  sleepPastDeadline();
  EXPECT_THAT(resumeAndReadOutcome(), HasSubstr(R"("status":"ok")"));
}

TEST_F(Suspension, DiscardsAProbeWhoseReplyArrivedLate) {
  sleepPastDeadline();
  responder_->sendPacket(createReply(request_));
  EXPECT_THAT(resumeAndReadOutcome(), HasSubstr(R"("status":"discarded")"));
}

TEST_F(Suspension, ContinuesOnANewSocket) {
  sleepPastDeadline();
  resumeAndReadOutcome();

  const IcmpPacket request = sendRemoteProbe(2);
  responder_->sendPacket(createReply(request));
  EXPECT_NE(request.identifier, request_.identifier);
  EXPECT_THAT(process_->readLine(), HasSubstr(R"("status":"ok")"));
}

}  // namespace
}  // namespace pingtone::test
