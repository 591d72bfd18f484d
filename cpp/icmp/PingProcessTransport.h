#pragma once

#include <map>
#include <memory>
#include <optional>
#include <string>

#include "icmp/ChildProcess.h"
#include "icmp/Transport.h"

namespace pingtone {

/**
 * The path of the system `ping`, if that program may open a socket. Blocks for one run against
 * the loopback address, which is the only way to find out.
 */
std::optional<std::string> findUsablePing(IpVersion version);

/** Echo through one `ping` process per request. */
class PingProcessTransport final : public Transport {
 public:
  PingProcessTransport(std::string executablePath, const IpAddress& destination, EventLoop& loop,
                       Task onReadable);
  ~PingProcessTransport() override;

  int sendRequest(const EchoRequest& request) override;
  std::vector<EchoResponse> readResponses() override;
  void releaseRequest(uint16_t wireSeq) override;
  [[nodiscard]] bool isDefunct() const override { return false; }

 private:
  std::string executablePath_;
  std::string destination_;
  EventLoop& loop_;
  Task onReadable_;
  std::map<uint16_t, std::unique_ptr<ChildProcess>> processes_;
};

}  // namespace pingtone
