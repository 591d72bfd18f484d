#include "support/EngineFixture.h"

#include <sys/wait.h>

#include <array>
#include <filesystem>

#include "icmp/SocketOptions.h"
#include "support/NetworkNamespace.h"

namespace pingtone::test {
namespace {

size_t countDirectoryEntries(const char* path) {
  return static_cast<size_t>(std::distance(std::filesystem::directory_iterator(path), {}));
}

}  // namespace

EngineFixture::EngineFixture() {
  enterNewNetworkNamespace();
  responder_ = std::make_unique<TunResponder>();
}

void EngineFixture::startEngine(Permission permission, EngineOptions options) {
  if (permission == Permission::datagramSocket) {
    permitDatagramSockets();
  }
  // Capabilities belong to a thread, and the engine's thread inherits those of its creator.
  engine_ = std::async(std::launch::async, [&] {
              if (permission == Permission::none) {
                dropRawSocketCapabilityOfPrograms();
              }
              if (permission != Permission::rawSocket) {
                dropRawSocketCapability();
              }
              return std::make_unique<Engine>(std::move(options));
            }).get();
}

bool EngineFixture::openSession(const std::string& ip) {
  sessionIp_ = ip;
  const AsyncResult<bool> isPermitted;
  engine_->openSession(ip, isPermitted.getCallback());
  return isPermitted.waitForValue();
}

AsyncResult<ProbeOutcome> EngineFixture::sendProbe(double seq, int timeoutMs, int packetBytes) {
  AsyncResult<ProbeOutcome> outcome;
  engine_->sendProbe(sessionIp_, seq, packetBytes, timeoutMs, outcome.getCallback());
  return outcome;
}

ProbeOutcome EngineFixture::exchangeProbe(double seq, int packetBytes) {
  const auto probe = sendProbe(seq, kLongTimeoutMs, packetBytes);
  responder_->sendPacket(createReply(responder_->receiveRequest()));
  return probe.waitForValue();
}

std::optional<std::string> EngineFixture::resolveHost(const std::string& host) {
  const AsyncResult<std::optional<std::string>> ip;
  engine_->resolveHost(host, ip.getCallback());
  return ip.waitForValue();
}

void EngineFixture::flushEngine() {
  resolveHost("127.0.0.1");
}

size_t countDescriptors() {
  return countDirectoryEntries("/proc/self/fd");
}

size_t countThreads() {
  return countDirectoryEntries("/proc/self/task");
}

bool hasChildProcess() {
  siginfo_t information{};
  return waitid(P_ALL, 0, &information, WEXITED | WNOHANG | WNOWAIT) == 0;
}

bool isKernelTimestampingActive() {
  const FileDescriptor udpSocket(requireSuccess(socket(AF_INET, SOCK_DGRAM, 0), "socket"));
  setSocketOption(udpSocket.get(), SOL_SOCKET, SO_TIMESTAMPNS, 1);
  SocketAddress address = parseAddress("127.0.0.1").toSocketAddress(9);
  requireSuccess(bind(udpSocket.get(), address.get(), address.length), "bind");
  requireSuccess(sendto(udpSocket.get(), "", 0, 0, address.get(), address.length), "sendto");
  const Nanoseconds timeBeforeRead = getWallTime();

  alignas(cmsghdr) std::array<uint8_t, 256> control{};
  msghdr header{};
  header.msg_control = control.data();
  header.msg_controllen = control.size();
  requireSuccess(recvmsg(udpSocket.get(), &header, 0), "recvmsg");
  // Until then, a packet gets the time at which it is read.
  const auto kernelWallTime = platform::parseControlData(header).kernelWallTime;
  return kernelWallTime && *kernelWallTime < timeBeforeRead;
}

}  // namespace pingtone::test
