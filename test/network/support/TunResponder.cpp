#include "support/TunResponder.h"

#include <fcntl.h>
#include <linux/if_tun.h>
#include <net/if.h>
#include <poll.h>
#include <sys/ioctl.h>
#include <unistd.h>

#include <array>
#include <stdexcept>
#include <string>

#include "support/NetworkNamespace.h"

namespace pingtone::test {
namespace {

constexpr int kReceiveTimeoutMs = 30000;

void configureDevice(const std::string& command, const std::string& options = "") {
  runIp(command + " dev " + kInterfaceName + " " + options);
}

}  // namespace

TunResponder::TunResponder()
    : device_(requireSuccess(open("/dev/net/tun", O_RDWR | O_CLOEXEC), "open /dev/net/tun")) {
  ifreq request{};
  request.ifr_flags = IFF_TUN | IFF_NO_PI;
  std::string(kInterfaceName).copy(request.ifr_name, IFNAMSIZ - 1);
  requireSuccess(ioctl(device_.get(), TUNSETIFF, &request), "ioctl(TUNSETIFF)");
  setLinkUp();
}

IcmpPacket TunResponder::receiveRequest() const {
  pollfd entry{.fd = device_.get(), .events = POLLIN, .revents = 0};
  while (poll(&entry, 1, kReceiveTimeoutMs) > 0) {
    std::array<uint8_t, 2048> buffer{};
    const int byteCount = requireSuccess(read(device_.get(), buffer.data(), buffer.size()), "read");
    if (auto request = parseEchoRequest(ByteSpan(buffer).first(static_cast<size_t>(byteCount)))) {
      return *request;
    }
  }
  throw std::runtime_error("No echo request reached the responder");
}

void TunResponder::sendPacket(const IcmpPacket& packet) const {
  const Bytes bytes = serializePacket(packet);
  requireSuccess(write(device_.get(), bytes.data(), bytes.size()), "write");
}

void TunResponder::setLinkUp() {
  configureDevice("link set", "up");
  configureDevice("address replace 192.0.2.1/24");
  configureDevice("address replace 2001:db8::1/64", "nodad");
  // The kernel adds this route asynchronously, and drops replies until it has.
  configureDevice("route replace local 2001:db8::1");
}

void TunResponder::setLinkDown() {
  configureDevice("link set", "down");
}

}  // namespace pingtone::test
