#include "icmp/SocketTransport.h"

#include <sys/uio.h>

#include <atomic>
#include <cerrno>
#include <random>

#include "icmp/SocketOptions.h"

namespace pingtone {
namespace {

// Darwin's default of 8 kB holds only five large replies.
constexpr int kReceiveBufferBytes = 256 * 1024;
// Keeps a flood of foreign packets from delaying timers.
constexpr int kMaxDatagramsPerRead = 1024;

/** Starts at random to differ from other processes, and counts to differ from earlier sessions. */
uint16_t createIdentifier() {
  static std::atomic<unsigned> nextIdentifier{std::random_device{}()};
  return static_cast<uint16_t>(nextIdentifier++);
}

bool isDefunctError(int errorNumber) {
  return errorNumber == ENOTCONN || errorNumber == EPIPE || errorNumber == EBADF;
}

}  // namespace

SocketTransport::SocketTransport(FileDescriptor icmpSocket, int socketType,
                                 const IpAddress& destination, EventLoop& loop, Task onReadable)
    : socket_(std::move(icmpSocket)),
      destination_(destination),
      loop_(loop),
      capabilities_(platform::configureSocket(socket_.get(), destination.getVersion(), socketType)),
      identifier_(createIdentifier()) {
  const bool isIpv4 = destination.getVersion() == IpVersion::v4;
  format_ = {.hasIpv4Header = isIpv4 && !capabilities_.isFilteredByKernel,
             .needsChecksumVerification = isIpv4 && socketType == SOCK_RAW};
  socket_.setCloseOnExec();
  socket_.setNonBlocking();
  setSocketOption(socket_.get(), SOL_SOCKET, SO_RCVBUF, kReceiveBufferBytes);
  loop_.watchDescriptor(socket_.get(), std::move(onReadable));
}

SocketTransport::~SocketTransport() {
  loop_.unwatchDescriptor(socket_.get());
}

int SocketTransport::sendRequest(const EchoRequest& request) {
  const std::vector<uint8_t> packet = buildEchoRequest(destination_.getVersion(), identifier_,
                                                       request.wireSeq, request.payloadBytes);
  SocketAddress address = destination_.toSocketAddress();
  const ClockSample sample = sampleClocks();
  if (sendto(socket_.get(), packet.data(), packet.size(), 0, address.get(), address.length) < 0) {
    isDefunct_ = isDefunct_ || isDefunctError(errno);
    return errno;
  }
  requests_[request.wireSeq] = {.payloadBytes = request.payloadBytes,
                                .time = {.sample = sample, .kernelWallTime = std::nullopt},
                                .wallTimeAfterSend = getWallTime()};
  lastWireSeq_ = request.wireSeq;
  return 0;
}

std::vector<EchoResponse> SocketTransport::readResponses() {
  std::vector<EchoResponse> responses;
  // The error queue comes first, because it holds the transmit timestamp that a reply needs.
  if (capabilities_.errorQueueFlag) {
    readQueue(*capabilities_.errorQueueFlag, responses);
  }
  readQueue(0, responses);
  return responses;
}

void SocketTransport::readQueue(int flags, std::vector<EchoResponse>& responses) {
  for (int count = 0; count < kMaxDatagramsPerRead && !isDefunct_; ++count) {
    const auto datagram = receiveDatagram(flags);
    if (!datagram) {
      if (errno == EAGAIN) {
        return;
      }
      // Any other failure reports, and clears, an ICMP error that the error queue also holds.
      isDefunct_ = isDefunctError(errno);
    } else if (datagram->control.isTransmitTimestamp && datagram->control.kernelWallTime) {
      recordTransmitTime(*datagram->control.kernelWallTime);
    } else if (const auto response = matchResponse(*datagram)) {
      responses.push_back(*response);
    }
  }
}

std::optional<SocketTransport::Datagram> SocketTransport::receiveDatagram(int flags) {
  SocketAddress address;
  iovec segment{.iov_base = buffer_.data(), .iov_len = buffer_.size()};
  alignas(cmsghdr) std::array<uint8_t, 512> control{};
  msghdr header{};
  header.msg_name = address.get();
  header.msg_namelen = address.length;
  header.msg_iov = &segment;
  header.msg_iovlen = 1;
  header.msg_control = control.data();
  header.msg_controllen = sizeof(control);
  const ssize_t byteCount = recvmsg(socket_.get(), &header, flags);
  if (byteCount < 0) {
    return std::nullopt;
  }
  return Datagram{.bytes = ByteSpan(buffer_.data(), static_cast<size_t>(byteCount)),
                  .address = IpAddress::fromSocketAddress(address.get()),
                  .control = platform::parseControlData(header)};
}

// A timestamp names no request, but one taken during the latest send call belongs to it. A request
// that first waits for ARP keeps its user-space send time.
void SocketTransport::recordTransmitTime(Nanoseconds kernelWallTime) {
  const auto entry = requests_.find(lastWireSeq_);
  if (entry == requests_.end()) {
    return;
  }
  SentRequest& request = entry->second;
  if (!request.time.kernelWallTime && kernelWallTime >= request.time.sample.wall &&
      kernelWallTime <= request.wallTimeAfterSend) {
    request.time.kernelWallTime = kernelWallTime;
  }
}

std::optional<IcmpMessage> SocketTransport::parseMessage(const Datagram& datagram) const {
  if (!datagram.address) {
    return std::nullopt;
  }
  if (const auto& error = datagram.control.icmpError) {
    return parseIcmpError(error->type, error->code, *datagram.address, datagram.bytes);
  }
  return parseDatagram(datagram.bytes, *datagram.address, format_);
}

std::optional<EchoResponse> SocketTransport::matchResponse(const Datagram& datagram) const {
  const auto message = parseMessage(datagram);
  if (!message || message->peer != destination_ ||
      (!capabilities_.isFilteredByKernel && message->identifier != identifier_)) {
    return std::nullopt;
  }
  const auto entry = requests_.find(message->wireSeq);
  if (entry == requests_.end()) {
    return std::nullopt;
  }
  if (message->error) {
    return EchoResponse{message->wireSeq, ProbeOutcome::createError(*message->error)};
  }
  const SentRequest& request = entry->second;
  if (message->payloadBytes != request.payloadBytes) {
    return std::nullopt;
  }
  const Nanoseconds rtt = computeRtt(
      request.time, {.sample = sampleClocks(), .kernelWallTime = datagram.control.kernelWallTime});
  return EchoResponse{
      message->wireSeq,
      ProbeOutcome::createSuccess(toMilliseconds(rtt), request.payloadBytes + kIcmpHeaderBytes)};
}

}  // namespace pingtone
