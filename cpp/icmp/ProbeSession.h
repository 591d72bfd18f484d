#pragma once

#include <functional>
#include <map>
#include <memory>

#include "icmp/EventLoop.h"
#include "icmp/Transport.h"

namespace pingtone {

using ProbeCallback = std::function<void(const ProbeOutcome&)>;
using TransportFactory =
    std::function<std::unique_ptr<Transport>(const IpAddress& destination, const Task& onReadable)>;

/** The pending probes of one session, and their deadlines. Lives on the event loop. */
class ProbeSession {
 public:
  ProbeSession(const IpAddress& destination, EventLoop& loop, TransportFactory createTransport);
  /** Discards the pending probes. */
  ~ProbeSession();

  /** Opens the transport unless it is open. Returns whether there is one. */
  bool ensureTransport();
  void sendProbe(const EchoRequest& request, ProbeCallback onOutcome);
  /** Sends later probes to `destination`. Probes pending toward another address time out. */
  void setDestination(const IpAddress& destination);
  void handleNetworkChange() { hasNetworkChanged_ = true; }
  /** Accepts the replies that arrived in time, discards the rest and closes the transport. */
  void handleSuspension();

 private:
  struct PendingProbe {
    int timeoutMs = 0;
    EventLoop::TimerHandle timer;
    ProbeCallback onOutcome;
  };

  int sendRequest(const EchoRequest& request);
  void collectResponses();
  void handleDeadline(uint16_t wireSeq);
  void completeProbe(uint16_t wireSeq, const ProbeOutcome& outcome);
  void discardProbesAndTransport();

  IpAddress destination_;
  EventLoop& loop_;
  TransportFactory createTransport_;
  /** Null between a suspension and the next probe. */
  std::unique_ptr<Transport> transport_;
  std::map<uint16_t, PendingProbe> pendingProbes_;
  bool hasNetworkChanged_ = false;
};

}  // namespace pingtone
