#pragma once

#include <array>
#include <optional>
#include <unordered_map>

#include "icmp/FileDescriptor.h"
#include "icmp/IcmpPacket.h"
#include "icmp/Platform.h"
#include "icmp/Transport.h"

namespace pingtone {

/** Echo over a datagram or raw ICMP socket. */
class SocketTransport final : public Transport {
 public:
  SocketTransport(FileDescriptor icmpSocket, int socketType, const IpAddress& destination,
                  EventLoop& loop, Task onReadable);
  ~SocketTransport() override;

  int sendRequest(const EchoRequest& request) override;
  std::vector<EchoResponse> readResponses() override;
  void releaseRequest(uint16_t wireSeq) override { requests_.erase(wireSeq); }
  [[nodiscard]] bool isDefunct() const override { return isDefunct_; }

 private:
  struct SentRequest {
    int payloadBytes = 0;
    PacketTime time;
    Nanoseconds wallTimeAfterSend{};
  };

  struct Datagram {
    /** Valid until the next `receiveDatagram`. */
    ByteSpan bytes;
    /** The source; in the error queue, the destination of the failed request. */
    std::optional<IpAddress> address;
    platform::ControlData control;
  };

  std::optional<Datagram> receiveDatagram(int flags);
  std::optional<IcmpMessage> parseMessage(const Datagram& datagram) const;
  std::optional<EchoResponse> matchResponse(const Datagram& datagram) const;
  void recordTransmitTime(Nanoseconds kernelWallTime);
  void readQueue(int flags, std::vector<EchoResponse>& responses);

  FileDescriptor socket_;
  IpAddress destination_;
  EventLoop& loop_;
  platform::SocketCapabilities capabilities_;
  DatagramFormat format_;
  uint16_t identifier_;
  uint16_t lastWireSeq_ = 0;
  bool isDefunct_ = false;
  std::unordered_map<uint16_t, SentRequest> requests_;
  /** Holds the largest reply with IP options. */
  std::array<uint8_t, 2048> buffer_{};
};

}  // namespace pingtone
