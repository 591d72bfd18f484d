#include "icmp/ProbeSession.h"

#include <cerrno>

namespace pingtone {

ProbeSession::ProbeSession(const IpAddress& destination, EventLoop& loop,
                           TransportFactory createTransport)
    : destination_(destination), loop_(loop), createTransport_(std::move(createTransport)) {}

ProbeSession::~ProbeSession() {
  discardProbesAndTransport();
}

bool ProbeSession::ensureTransport() {
  if (!transport_) {
    transport_ = createTransport_(destination_, [this] { collectResponses(); });
    hasNetworkChanged_ = false;
  }
  return transport_ != nullptr;
}

void ProbeSession::sendProbe(const EchoRequest& request, ProbeCallback onOutcome) {
  const uint16_t wireSeq = request.wireSeq;
  // A reply could not tell two pending probes with one wire sequence number apart.
  completeProbe(wireSeq, {.status = ProbeStatus::discarded});

  int errorNumber = sendRequest(request);
  if (errorNumber != 0) {
    // The cause can be an earlier probe's unread ICMP error, a defunct socket, or a socket that
    // Android bound to the previous network. Only a second failure describes this probe.
    collectResponses();
    if (hasNetworkChanged_) {
      transport_.reset();
    }
    errorNumber = sendRequest(request);
  }
  if (const auto reason = errorNumber != 0 ? classifySendError(errorNumber) : std::nullopt) {
    onOutcome(ProbeOutcome::createError(*reason));
    return;
  }

  const Nanoseconds deadline = getMonotonicTime() + std::chrono::milliseconds(request.timeoutMs);
  pendingProbes_[wireSeq] = {
      .timeoutMs = request.timeoutMs,
      .timer = loop_.startTimer(deadline, [this, wireSeq] { handleDeadline(wireSeq); }),
      .onOutcome = std::move(onOutcome)};
  // Reads the transmit timestamp while this probe is still the latest.
  collectResponses();
}

void ProbeSession::setDestination(const IpAddress& destination) {
  if (destination != destination_) {
    collectResponses();
    destination_ = destination;
    transport_.reset();
  }
}

void ProbeSession::handleSuspension() {
  collectResponses();
  discardProbesAndTransport();
}

int ProbeSession::sendRequest(const EchoRequest& request) {
  return ensureTransport() ? transport_->sendRequest(request) : EIO;
}

void ProbeSession::collectResponses() {
  if (!transport_) {
    return;
  }
  for (const EchoResponse& response : transport_->readResponses()) {
    const auto probe = pendingProbes_.find(response.wireSeq);
    if (probe != pendingProbes_.end() && response.outcome.rttMs <= probe->second.timeoutMs) {
      completeProbe(response.wireSeq, response.outcome);
    }
  }
  if (transport_->isDefunct()) {
    discardProbesAndTransport();
  }
}

void ProbeSession::handleDeadline(uint16_t wireSeq) {
  // A reply can have arrived in time while this thread was not scheduled.
  collectResponses();
  completeProbe(wireSeq, {.status = ProbeStatus::timeout});
}

void ProbeSession::completeProbe(uint16_t wireSeq, const ProbeOutcome& outcome) {
  const auto entry = pendingProbes_.find(wireSeq);
  if (entry == pendingProbes_.end()) {
    return;
  }
  const PendingProbe probe = std::move(entry->second);
  pendingProbes_.erase(entry);
  loop_.cancelTimer(probe.timer);
  if (transport_) {
    transport_->releaseRequest(wireSeq);
  }
  probe.onOutcome(outcome);
}

void ProbeSession::discardProbesAndTransport() {
  transport_.reset();
  while (!pendingProbes_.empty()) {
    completeProbe(pendingProbes_.begin()->first, {.status = ProbeStatus::discarded});
  }
}

}  // namespace pingtone
