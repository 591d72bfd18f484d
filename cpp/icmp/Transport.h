#pragma once

#include <cstdint>
#include <memory>
#include <vector>

#include "icmp/EventLoop.h"
#include "icmp/IpAddress.h"
#include "icmp/ProbeOutcome.h"

namespace pingtone {

struct EchoRequest {
  uint16_t wireSeq = 0;
  int payloadBytes = 0;
  int timeoutMs = 0;
};

struct EchoResponse {
  uint16_t wireSeq = 0;
  ProbeOutcome outcome;
};

/** Exchanges echo requests with one address. Deadlines belong to `ProbeSession`. */
class Transport {
 public:
  virtual ~Transport() = default;

  /** Returns 0, or the `errno` of a send that transmitted nothing. */
  virtual int sendRequest(const EchoRequest& request) = 0;
  /** The responses to unreleased requests that have arrived. Never blocks. */
  virtual std::vector<EchoResponse> readResponses() = 0;
  virtual void releaseRequest(uint16_t wireSeq) = 0;
  /** Whether the system has reclaimed the transport, which iOS does to a suspended app. */
  [[nodiscard]] virtual bool isDefunct() const = 0;
};

/**
 * Opens the first that the system permits of a datagram socket, a raw socket and `ping`, or returns
 * null. `onReadable` runs on `loop` when `readResponses` has work to do.
 */
std::unique_ptr<Transport> openTransport(const IpAddress& destination, EventLoop& loop,
                                         const Task& onReadable);

}  // namespace pingtone
