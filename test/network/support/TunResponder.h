#pragma once

#include "icmp/FileDescriptor.h"
#include "support/IpPackets.h"

namespace pingtone::test {

inline constexpr const char* kInterfaceName = "responder0";
inline constexpr const char* kHostIpv4 = "192.0.2.2";
inline constexpr const char* kHostIpv6 = "2001:db8::2";

/**
 * Every remote host of 192.0.2.0/24 and 2001:db8::/64, behind a TUN device. It answers nothing by
 * itself: a test receives each request and sends the packets of its script.
 */
class TunResponder {
 public:
  TunResponder();

  /** Throws when no request arrives within 30 s. */
  [[nodiscard]] IcmpPacket receiveRequest() const;
  /** Returns once the kernel has delivered the packet to its sockets. */
  void sendPacket(const IcmpPacket& packet) const;

  static void setLinkUp();
  static void setLinkDown();

 private:
  FileDescriptor device_;
};

}  // namespace pingtone::test
