#include "support/NetworkNamespace.h"

#include <linux/capability.h>
#include <sched.h>
#include <sys/prctl.h>
#include <sys/syscall.h>
#include <unistd.h>

#include <array>
#include <cerrno>
#include <cstdlib>
#include <fstream>
#include <system_error>

namespace pingtone::test {

void enterNewNetworkNamespace() {
  requireSuccess(unshare(CLONE_NEWNET), "unshare (run this through dev/isolate-network.sh)");
  runIp("link set lo up");
}

void permitDatagramSockets() {
  std::ofstream file("/proc/sys/net/ipv4/ping_group_range");
  file.exceptions(std::ios::failbit | std::ios::badbit);
  file << "0 0" << std::flush;
}

void dropRawSocketCapability() {
  __user_cap_header_struct header{.version = _LINUX_CAPABILITY_VERSION_3, .pid = 0};
  std::array<__user_cap_data_struct, _LINUX_CAPABILITY_U32S_3> capabilities{};
  requireSuccess(syscall(SYS_capget, &header, capabilities.data()), "capget");
  capabilities[0].effective &= ~(1U << CAP_NET_RAW);
  requireSuccess(syscall(SYS_capset, &header, capabilities.data()), "capset");
}

void dropRawSocketCapabilityOfPrograms() {
  requireSuccess(prctl(PR_CAPBSET_DROP, CAP_NET_RAW), "prctl(PR_CAPBSET_DROP)");
}

void runIp(const std::string& arguments) {
  const std::string command = "ip " + arguments;
  if (std::system(command.c_str()) != 0) {
    throw std::runtime_error("Command failed: " + command);
  }
}

int requireSuccess(long result, const char* operation) {
  if (result < 0) {
    throw std::system_error(errno, std::generic_category(), operation);
  }
  return static_cast<int>(result);
}

}  // namespace pingtone::test
