// iOS and macOS.
#ifdef __APPLE__

// Exposes IPV6_USE_MIN_MTU. It must precede <netinet/in.h>.
#define __APPLE_USE_RFC_3542 1

#include "icmp/Platform.h"

#include <netdb.h>
#include <netinet/in.h>
#include <sys/time.h>

#include <cerrno>

#include "icmp/FileDescriptor.h"
#include "icmp/SocketOptions.h"

namespace pingtone::platform {

clockid_t getMonotonicClockId() {
  return CLOCK_MONOTONIC_RAW;
}

SocketCapabilities configureSocket(int descriptor, IpVersion version, int /*socketType*/) {
  setSocketOption(descriptor, SOL_SOCKET, SO_NOSIGPIPE, 1);
  setSocketOption(descriptor, SOL_SOCKET, SO_TIMESTAMP, 1);
  // A precompiled header can include <netinet/in.h> before the definition above.
#ifdef IPV6_USE_MIN_MTU
  if (version == IpVersion::v6) {
    setSocketOption(descriptor, IPPROTO_IPV6, IPV6_USE_MIN_MTU, 1);
  }
#endif
  return {};
}

ControlData parseControlData(msghdr& header) {
  ControlData data;
  for (cmsghdr* message = CMSG_FIRSTHDR(&header); message != nullptr;
       message = CMSG_NXTHDR(&header, message)) {
    if (message->cmsg_level == SOL_SOCKET && message->cmsg_type == SCM_TIMESTAMP) {
      const auto time = readControlMessage<timeval>(message);
      data.kernelWallTime =
          std::chrono::seconds(time.tv_sec) + std::chrono::microseconds(time.tv_usec);
    }
  }
  return data;
}

int getLookupFlags() {
  return AI_DEFAULT;
}

bool needsNat64Derivation() {
  return true;
}

void requestLocalNetworkAccess(const IpAddress& address) {
  constexpr uint16_t kDiscardPort = 9;
  const FileDescriptor udpSocket(socket(address.getFamily(), SOCK_DGRAM, 0));
  if (udpSocket.isValid()) {
    udpSocket.setNonBlocking();
    SocketAddress destination = address.toSocketAddress(kDiscardPort);
    connect(udpSocket.get(), destination.get(), destination.length);
  }
}

// Datagram ICMP sockets need no privilege on Darwin, and iOS forbids child processes.
std::optional<std::string> findPingExecutable(IpVersion /*version*/) {
  return std::nullopt;
}

pid_t spawnProcess(std::vector<std::string> /*arguments*/, int /*outputDescriptor*/) {
  errno = ENOTSUP;
  return -1;
}

}  // namespace pingtone::platform

#endif
