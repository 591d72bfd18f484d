#include "icmp/Transport.h"

#include <netinet/in.h>
#include <sys/socket.h>

#include <cerrno>

#include "icmp/PingProcessTransport.h"
#include "icmp/SocketTransport.h"

namespace pingtone {
namespace {

bool isDenial(int errorNumber) {
  return errorNumber == EACCES || errorNumber == EPERM || errorNumber == EPROTONOSUPPORT;
}

}  // namespace

std::unique_ptr<Transport> openTransport(const IpAddress& destination, EventLoop& loop,
                                         const Task& onReadable) {
  const int protocol =
      destination.getVersion() == IpVersion::v4 ? int{IPPROTO_ICMP} : int{IPPROTO_ICMPV6};
  for (const int socketType : {SOCK_DGRAM, SOCK_RAW}) {
    FileDescriptor icmpSocket(socket(destination.getFamily(), socketType, protocol));
    if (icmpSocket.isValid()) {
      return std::make_unique<SocketTransport>(std::move(icmpSocket), socketType, destination, loop,
                                               onReadable);
    }
    if (!isDenial(errno)) {
      return nullptr;
    }
  }
  if (auto executablePath = findUsablePing(destination.getVersion())) {
    return std::make_unique<PingProcessTransport>(std::move(*executablePath), destination, loop,
                                                  onReadable);
  }
  return nullptr;
}

}  // namespace pingtone
