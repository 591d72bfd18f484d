#include "icmp/PingProcessTransport.h"

#include <poll.h>

#include <algorithm>
#include <cerrno>

#include "icmp/PingOutput.h"
#include "icmp/Platform.h"

namespace pingtone {
namespace {

// `ping` keeps its send time in the payload, and prints no RTT for a smaller one.
constexpr int kMinPayloadBytes = 16;
constexpr int kCheckTimeoutMs = 5000;

std::unique_ptr<ChildProcess> startPing(const std::string& executablePath,
                                        const std::string& destination,
                                        const EchoRequest& request) {
  const int payloadBytes = std::max(request.payloadBytes, kMinPayloadBytes);
  const auto timeout =
      std::chrono::ceil<std::chrono::seconds>(std::chrono::milliseconds(request.timeoutMs));
  return ChildProcess::start({executablePath, "-c", "1", "-s", std::to_string(payloadBytes), "-W",
                              std::to_string(timeout.count()), destination});
}

}  // namespace

std::optional<std::string> findUsablePing(IpVersion version) {
  auto executablePath = platform::findPingExecutable(version);
  if (!executablePath) {
    return std::nullopt;
  }
  const auto process = startPing(*executablePath, version == IpVersion::v4 ? "127.0.0.1" : "::1",
                                 {.timeoutMs = 1000});
  if (!process) {
    return std::nullopt;
  }
  pollfd entry{.fd = process->getDescriptor(), .events = POLLIN, .revents = 0};
  while (!process->readOutput() && poll(&entry, 1, kCheckTimeoutMs) != 0) {
  }
  const auto outcome = parsePingOutput(process->getOutput());
  const bool hasFailed = outcome && outcome->status == ProbeStatus::error;
  if (process->getOutput().empty() || hasFailed) {
    return std::nullopt;
  }
  return executablePath;
}

PingProcessTransport::PingProcessTransport(std::string executablePath, const IpAddress& destination,
                                           EventLoop& loop, Task onReadable)
    : executablePath_(std::move(executablePath)),
      destination_(destination.toString()),
      loop_(loop),
      onReadable_(std::move(onReadable)) {}

PingProcessTransport::~PingProcessTransport() {
  for (const auto& entry : processes_) {
    loop_.unwatchDescriptor(entry.second->getDescriptor());
  }
}

int PingProcessTransport::sendRequest(const EchoRequest& request) {
  auto process = startPing(executablePath_, destination_, request);
  if (!process) {
    return errno;
  }
  loop_.watchDescriptor(process->getDescriptor(), onReadable_);
  processes_[request.wireSeq] = std::move(process);
  return 0;
}

std::vector<EchoResponse> PingProcessTransport::readResponses() {
  std::vector<EchoResponse> responses;
  std::vector<uint16_t> endedWireSeqs;
  for (const auto& [wireSeq, process] : processes_) {
    const bool hasEnded = process->readOutput();
    const auto outcome = parsePingOutput(process->getOutput());
    // A reply counts only at the end, since a corruption report follows its line. An error counts
    // at once, since `ping` keeps waiting after a failed send.
    if (outcome && (hasEnded || outcome->status == ProbeStatus::error)) {
      responses.push_back({wireSeq, *outcome});
    }
    if (hasEnded) {
      endedWireSeqs.push_back(wireSeq);
    }
  }
  for (const uint16_t wireSeq : endedWireSeqs) {
    releaseRequest(wireSeq);
  }
  return responses;
}

void PingProcessTransport::releaseRequest(uint16_t wireSeq) {
  const auto entry = processes_.find(wireSeq);
  if (entry != processes_.end()) {
    loop_.unwatchDescriptor(entry->second->getDescriptor());
    processes_.erase(entry);
  }
}

}  // namespace pingtone
