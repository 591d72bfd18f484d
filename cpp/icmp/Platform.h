#pragma once

#include <sys/socket.h>
#include <sys/types.h>

#include <cstdint>
#include <ctime>
#include <optional>
#include <string>
#include <vector>

#include "icmp/IpAddress.h"
#include "icmp/Timing.h"

/** Everything that differs by kernel. Implemented in PlatformDarwin.cpp and PlatformLinux.cpp. */
namespace pingtone::platform {

struct SocketCapabilities {
  /**
   * True for Linux datagram sockets: the kernel strips the IP header, assigns and filters the
   * identifier, and reports ICMP errors through the error queue.
   */
  bool isFilteredByKernel = false;
  /** The `recvmsg` flag that reads the error queue, where there is one. */
  std::optional<int> errorQueueFlag;
};

struct QueuedIcmpError {
  uint8_t type = 0;
  uint8_t code = 0;
};

/** The control messages of one `recvmsg` call. */
struct ControlData {
  std::optional<Nanoseconds> kernelWallTime;
  std::optional<QueuedIcmpError> icmpError;
  bool isTransmitTimestamp = false;
};

clockid_t getMonotonicClockId();

/** Enables timestamps, error reports and fragmentation, as far as the kernel offers them. */
SocketCapabilities configureSocket(int descriptor, IpVersion version, int socketType);

ControlData parseControlData(msghdr& header);

/** The `ai_flags` of a `getaddrinfo` call. */
int getLookupFlags();

/** Whether the app must derive the NAT64 form of an IPv4 address. Android translates by itself. */
bool needsNat64Derivation();

/** Raises the local network prompt when `address` needs the permission. Sends nothing. */
void requestLocalNetworkAccess(const IpAddress& address);

std::optional<std::string> findPingExecutable(IpVersion version);

/**
 * Starts `arguments[0]` without a shell, with its output and errors on `outputDescriptor`.
 * Returns the process ID, or -1 with `errno` set.
 */
pid_t spawnProcess(std::vector<std::string> arguments, int outputDescriptor);

}  // namespace pingtone::platform
