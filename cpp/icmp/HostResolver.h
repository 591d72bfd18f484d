#pragma once

#include <cstdint>
#include <functional>
#include <map>
#include <optional>
#include <string>

#include "icmp/EventLoop.h"
#include "icmp/IpAddress.h"

namespace pingtone {

using LookupFunction = std::function<std::optional<IpAddress>(const std::string& host)>;
using LookupCallback = std::function<void(const std::optional<IpAddress>&)>;

/**
 * The system's first address for `host`. Blocks. On a NAT64 network, Darwin returns the
 * synthesized IPv6 address for an IPv4 literal.
 */
std::optional<IpAddress> lookUpAddress(const std::string& host);

/**
 * Runs each lookup on a detached thread: `getaddrinfo` cannot be cancelled, and must delay neither
 * another lookup nor shutdown. Lives on the event loop, where the callbacks run.
 */
class HostResolver {
 public:
  explicit HostResolver(LookupFunction lookUp) : lookUp_(std::move(lookUp)) {}

  void startLookup(const std::string& host, const EventLoop& loop, LookupCallback onResult);

 private:
  void completeLookup(uint64_t lookupId, const std::optional<IpAddress>& address);

  LookupFunction lookUp_;
  std::map<uint64_t, LookupCallback> callbacks_;
  uint64_t nextLookupId_ = 0;
};

}  // namespace pingtone
