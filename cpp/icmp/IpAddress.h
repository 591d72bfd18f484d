#pragma once

#include <sys/socket.h>

#include <array>
#include <cstdint>
#include <optional>
#include <span>
#include <string>

namespace pingtone {

enum class IpVersion : uint8_t { v4, v6 };

struct SocketAddress {
  sockaddr_storage storage{};
  socklen_t length = sizeof(sockaddr_storage);

  sockaddr* get() { return reinterpret_cast<sockaddr*>(&storage); }
};

class IpAddress {
 public:
  /** Parses a literal with an optional IPv6 zone. An IPv4-mapped address becomes IPv4. */
  static std::optional<IpAddress> parse(const std::string& text);
  static std::optional<IpAddress> fromSocketAddress(const sockaddr* address);
  /** `bytes` holds 4 or 16 bytes in network order. */
  static IpAddress fromBytes(std::span<const uint8_t> bytes);

  [[nodiscard]] IpVersion getVersion() const { return version_; }
  [[nodiscard]] int getFamily() const { return version_ == IpVersion::v4 ? AF_INET : AF_INET6; }
  [[nodiscard]] std::span<const uint8_t> getBytes() const;
  /** Whether this is an IPv4 address of RFC 1918. */
  [[nodiscard]] bool isPrivateIpv4() const;
  [[nodiscard]] std::string toString() const;
  [[nodiscard]] SocketAddress toSocketAddress(uint16_t port = 0) const;

  /** Ignores the zone, which a quoted packet does not carry. */
  bool operator==(const IpAddress& other) const {
    return version_ == other.version_ && bytes_ == other.bytes_;
  }

 private:
  IpVersion version_ = IpVersion::v4;
  std::array<uint8_t, 16> bytes_{};
  uint32_t scopeId_ = 0;
};

}  // namespace pingtone
