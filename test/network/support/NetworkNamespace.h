#pragma once

#include <string>

namespace pingtone::test {

/**
 * Moves the calling thread, and the threads and processes that it starts, into a new network
 * namespace with only loopback. Datagram ICMP sockets are denied there at first.
 */
void enterNewNetworkNamespace();

void permitDatagramSockets();

/** Denies raw sockets to the calling thread and its new threads, but not to programs it runs. */
void dropRawSocketCapability();

/** Denies raw sockets to the programs that the calling thread and its new threads run. */
void dropRawSocketCapabilityOfPrograms();

/** Runs iproute2's `ip`, and throws when it fails. */
void runIp(const std::string& arguments);

/** Throws `std::system_error` for a negative `result`, and returns any other. */
int requireSuccess(long result, const char* operation);

}  // namespace pingtone::test
