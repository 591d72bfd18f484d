// Linux and Android.
#ifdef __linux__

#include "icmp/Platform.h"

#include <linux/errqueue.h>
#include <linux/net_tstamp.h>
#include <netdb.h>
#include <netinet/in.h>
#include <unistd.h>

#include <array>

#include "icmp/SocketOptions.h"

namespace pingtone::platform {
namespace {

constexpr int kMinIpv6Mtu = 1280;
constexpr int kExecFailureStatus = 127;

// Unlike TX_SOFTWARE, TX_SCHED needs no driver support, and keeps local queueing in the RTT.
constexpr int kTransmitTimestampFlags =
    SOF_TIMESTAMPING_TX_SCHED | SOF_TIMESTAMPING_SOFTWARE | SOF_TIMESTAMPING_OPT_TSONLY;

bool isTimestamp(const cmsghdr& message) {
  return message.cmsg_level == SOL_SOCKET &&
         (message.cmsg_type == SCM_TIMESTAMPNS || message.cmsg_type == SCM_TIMESTAMPING);
}

bool isExtendedError(const cmsghdr& message) {
  return (message.cmsg_level == IPPROTO_IP && message.cmsg_type == IP_RECVERR) ||
         (message.cmsg_level == IPPROTO_IPV6 && message.cmsg_type == IPV6_RECVERR);
}

}  // namespace

clockid_t getMonotonicClockId() {
  return CLOCK_BOOTTIME;
}

SocketCapabilities configureSocket(int descriptor, IpVersion version, int socketType) {
  const bool isDatagram = socketType == SOCK_DGRAM;
  setSocketOption(descriptor, SOL_SOCKET, SO_TIMESTAMPNS, 1);
  setSocketOption(descriptor, SOL_SOCKET, SO_TIMESTAMPING, kTransmitTimestampFlags);
  // Without the MTU options, the first large probe toward a smaller path MTU is lost.
  if (version == IpVersion::v4) {
    setSocketOption(descriptor, IPPROTO_IP, IP_MTU_DISCOVER, IP_PMTUDISC_DONT);
    setSocketOption(descriptor, IPPROTO_IP, IP_RECVERR, isDatagram ? 1 : 0);
  } else {
    setSocketOption(descriptor, IPPROTO_IPV6, IPV6_MTU, kMinIpv6Mtu);
    setSocketOption(descriptor, IPPROTO_IPV6, IPV6_RECVERR, isDatagram ? 1 : 0);
  }
  return {.isFilteredByKernel = isDatagram, .errorQueueFlag = static_cast<int>(MSG_ERRQUEUE)};
}

ControlData parseControlData(msghdr& header) {
  ControlData data;
  for (cmsghdr* message = CMSG_FIRSTHDR(&header); message != nullptr;
       message = CMSG_NXTHDR(&header, message)) {
    if (isTimestamp(*message)) {
      // The first of SCM_TIMESTAMPING's three values is the software timestamp.
      data.kernelWallTime = toNanoseconds(readControlMessage<timespec>(message));
    } else if (isExtendedError(*message)) {
      const auto error = readControlMessage<sock_extended_err>(message);
      data.isTransmitTimestamp = error.ee_origin == SO_EE_ORIGIN_TIMESTAMPING;
      if (error.ee_origin == SO_EE_ORIGIN_ICMP || error.ee_origin == SO_EE_ORIGIN_ICMP6) {
        data.icmpError = QueuedIcmpError{.type = error.ee_type, .code = error.ee_code};
      }
    }
  }
  return data;
}

int getLookupFlags() {
  return AI_ADDRCONFIG;
}

bool needsNat64Derivation() {
  return false;
}

void requestLocalNetworkAccess(const IpAddress& /*address*/) {}

std::optional<std::string> findPingExecutable(IpVersion version) {
  // Android's old iputils needs `ping6` for IPv6; newer systems may have only `ping`.
  const std::array<const char*, 2> names{version == IpVersion::v6 ? "ping6" : "ping", "ping"};
  for (const char* name : names) {
    for (const char* directory : {"/system/bin/", "/usr/bin/", "/bin/"}) {
      std::string path = std::string(directory) + name;
      if (access(path.c_str(), X_OK) == 0) {
        return path;
      }
    }
  }
  return std::nullopt;
}

// Android has `posix_spawn` only from API 28.
pid_t spawnProcess(std::vector<std::string> arguments, int outputDescriptor) {
  std::vector<char*> argumentPointers;
  argumentPointers.reserve(arguments.size() + 1);
  for (std::string& argument : arguments) {
    argumentPointers.push_back(argument.data());
  }
  argumentPointers.push_back(nullptr);
  std::string locale = "LC_ALL=C";
  const std::array<char*, 2> environment{locale.data(), nullptr};

  const pid_t processId = fork();
  if (processId == 0) {
    // Only async-signal-safe calls are allowed here, because the parent has other threads.
    dup2(outputDescriptor, STDOUT_FILENO);
    dup2(outputDescriptor, STDERR_FILENO);
    execve(argumentPointers[0], argumentPointers.data(), environment.data());
    _exit(kExecFailureStatus);
  }
  return processId;
}

}  // namespace pingtone::platform

#endif
