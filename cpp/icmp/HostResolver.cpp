#include "icmp/HostResolver.h"

#include <netdb.h>

#include <system_error>
#include <thread>

#include "icmp/Platform.h"

namespace pingtone {

std::optional<IpAddress> lookUpAddress(const std::string& host) {
  addrinfo hints{};
  hints.ai_family = AF_UNSPEC;
  hints.ai_socktype = SOCK_STREAM;
  hints.ai_flags = platform::getLookupFlags();
  addrinfo* results = nullptr;
  if (getaddrinfo(host.c_str(), nullptr, &hints, &results) != 0) {
    return std::nullopt;
  }
  // The system sorts addresses without a route last (RFC 6724).
  const auto address = IpAddress::fromSocketAddress(results->ai_addr);
  freeaddrinfo(results);
  return address;
}

void HostResolver::startLookup(const std::string& host, const EventLoop& loop,
                               LookupCallback onResult) {
  const uint64_t lookupId = nextLookupId_++;
  callbacks_[lookupId] = std::move(onResult);
  try {
    // The thread can outlive this object. It then posts to a queue that no loop reads.
    std::thread([this, lookupId, host, lookUp = lookUp_, taskQueue = loop.getTaskQueue()] {
      taskQueue->postTask(
          [this, lookupId, address = lookUp(host)] { completeLookup(lookupId, address); });
    }).detach();
  } catch (const std::system_error&) {
    completeLookup(lookupId, std::nullopt);
  }
}

void HostResolver::completeLookup(uint64_t lookupId, const std::optional<IpAddress>& address) {
  const LookupCallback onResult = std::move(callbacks_.at(lookupId));
  callbacks_.erase(lookupId);
  onResult(address);
}

}  // namespace pingtone
