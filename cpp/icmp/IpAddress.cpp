#include "icmp/IpAddress.h"

#include <arpa/inet.h>
#include <net/if.h>
#include <netinet/in.h>

#include <algorithm>
#include <charconv>
#include <cstring>

namespace pingtone {
namespace {

constexpr size_t kIpv4Bytes = 4;
constexpr std::array<uint8_t, 12> kMappedPrefix{0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0xff, 0xff};

/** The interface index of a zone name or number, or 0. */
uint32_t parseZone(const std::string& zone) {
  uint32_t index = 0;
  const char* end = zone.data() + zone.size();
  const auto result = std::from_chars(zone.data(), end, index);
  return result.ptr == end ? index : if_nametoindex(zone.c_str());
}

}  // namespace

std::optional<IpAddress> IpAddress::parse(const std::string& text) {
  if (text.find('\0') != std::string::npos) {
    return std::nullopt;
  }
  IpAddress address;
  if (inet_pton(AF_INET, text.c_str(), address.bytes_.data()) == 1) {
    return address;
  }
  const size_t zoneIndex = text.find('%');
  if (inet_pton(AF_INET6, text.substr(0, zoneIndex).c_str(), address.bytes_.data()) != 1) {
    return std::nullopt;
  }
  if (std::equal(kMappedPrefix.begin(), kMappedPrefix.end(), address.bytes_.begin())) {
    return fromBytes(std::span<const uint8_t>(address.bytes_).last(kIpv4Bytes));
  }
  address.version_ = IpVersion::v6;
  if (zoneIndex != std::string::npos) {
    address.scopeId_ = parseZone(text.substr(zoneIndex + 1));
    if (address.scopeId_ == 0) {
      return std::nullopt;
    }
  }
  return address;
}

std::optional<IpAddress> IpAddress::fromSocketAddress(const sockaddr* address) {
  IpAddress result;
  if (address->sa_family == AF_INET) {
    const auto* ipv4 = reinterpret_cast<const sockaddr_in*>(address);
    std::memcpy(result.bytes_.data(), &ipv4->sin_addr, sizeof(ipv4->sin_addr));
    return result;
  }
  if (address->sa_family == AF_INET6) {
    const auto* ipv6 = reinterpret_cast<const sockaddr_in6*>(address);
    std::memcpy(result.bytes_.data(), &ipv6->sin6_addr, sizeof(ipv6->sin6_addr));
    result.version_ = IpVersion::v6;
    result.scopeId_ = ipv6->sin6_scope_id;
    return result;
  }
  return std::nullopt;
}

IpAddress IpAddress::fromBytes(std::span<const uint8_t> bytes) {
  IpAddress address;
  address.version_ = bytes.size() == kIpv4Bytes ? IpVersion::v4 : IpVersion::v6;
  std::copy(bytes.begin(), bytes.end(), address.bytes_.begin());
  return address;
}

std::span<const uint8_t> IpAddress::getBytes() const {
  return {bytes_.data(), version_ == IpVersion::v4 ? kIpv4Bytes : bytes_.size()};
}

bool IpAddress::isPrivateIpv4() const {
  const uint8_t first = bytes_[0];
  const uint8_t second = bytes_[1];
  return version_ == IpVersion::v4 &&
         (first == 10 || (first == 172 && second >= 16 && second <= 31) ||
          (first == 192 && second == 168));
}

std::string IpAddress::toString() const {
  std::array<char, INET6_ADDRSTRLEN> buffer{};
  inet_ntop(getFamily(), bytes_.data(), buffer.data(), static_cast<socklen_t>(buffer.size()));
  std::string text = buffer.data();
  if (scopeId_ != 0) {
    std::array<char, IF_NAMESIZE> name{};
    text += '%';
    text += if_indextoname(scopeId_, name.data()) != nullptr ? std::string(name.data())
                                                             : std::to_string(scopeId_);
  }
  return text;
}

// Darwin's `sa_len` stays 0: the kernel sets it from the length argument of the system call.
SocketAddress IpAddress::toSocketAddress(uint16_t port) const {
  SocketAddress result;
  if (version_ == IpVersion::v4) {
    sockaddr_in ipv4{};
    ipv4.sin_family = AF_INET;
    ipv4.sin_port = htons(port);
    std::memcpy(&ipv4.sin_addr, bytes_.data(), sizeof(ipv4.sin_addr));
    std::memcpy(&result.storage, &ipv4, sizeof(ipv4));
    result.length = sizeof(ipv4);
  } else {
    sockaddr_in6 ipv6{};
    ipv6.sin6_family = AF_INET6;
    ipv6.sin6_port = htons(port);
    ipv6.sin6_scope_id = scopeId_;
    std::memcpy(&ipv6.sin6_addr, bytes_.data(), sizeof(ipv6.sin6_addr));
    std::memcpy(&result.storage, &ipv6, sizeof(ipv6));
    result.length = sizeof(ipv6);
  }
  return result;
}

}  // namespace pingtone
