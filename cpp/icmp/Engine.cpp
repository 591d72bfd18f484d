#include "icmp/Engine.h"

#include <cmath>
#include <iomanip>
#include <sstream>
#include <stdexcept>

#include "icmp/IcmpPacket.h"

namespace pingtone {
namespace {

constexpr int64_t kMaxSafeInteger = (int64_t{1} << 53) - 1;
constexpr int64_t kMaxTimeoutMs = 10000;
// About 30 years, which keeps nanosecond arithmetic far from overflow.
constexpr double kMaxDeadlineMs = 1e12;

[[noreturn]] void throwRangeError(const std::string& requirement, double value) {
  std::ostringstream message;
  message << requirement << ", received " << std::setprecision(16) << value;
  throw std::invalid_argument(message.str());
}

int64_t requireInteger(const char* name, double value, int64_t min, int64_t max) {
  const bool isInRange = value >= static_cast<double>(min) && value <= static_cast<double>(max);
  if (!isInRange || std::trunc(value) != value) {
    throwRangeError(std::string(name) + " must be an integer from " + std::to_string(min) + " to " +
                        std::to_string(max),
                    value);
  }
  return static_cast<int64_t>(value);
}

/** False for text that would reach DNS as another name, or is a malformed IPv6 literal. */
bool isHostName(const std::string& host) {
  return !host.empty() && host.find(':') == std::string::npos &&
         host.find('\0') == std::string::npos;
}

}  // namespace

Engine::Engine(EngineOptions options)
    : options_(std::move(options)), resolver_(options_.lookUp), loop_([this] {
        if (session_) {
          session_->handleSuspension();
        }
      }) {}

Engine::~Engine() {
  closeSession();
}

void Engine::resolveHost(std::string host,
                         std::function<void(std::optional<std::string>)> onResult) {
  loop_.postTask([this, host = std::move(host), onResult = std::move(onResult)] {
    const auto reportAddress = [onResult](const std::optional<IpAddress>& address) {
      onResult(address ? std::optional(address->toString()) : std::nullopt);
    };
    const auto literal = IpAddress::parse(host);
    if (literal || !isHostName(host)) {
      reportAddress(literal);
    } else {
      resolver_.startLookup(host, loop_, reportAddress);
    }
  });
}

void Engine::openSession(const std::string& ip, std::function<void(bool)> onResult) {
  const auto address = IpAddress::parse(ip);
  if (!address) {
    throw std::invalid_argument("ip must be an IPv4 or IPv6 address, received \"" + ip + "\"");
  }
  const std::lock_guard lock(callMutex_);
  sessionIp_ = ip;
  loop_.postTask([this, address = *address, onResult = std::move(onResult)] {
    startSession(address, onResult);
  });
}

void Engine::sendProbe(const std::string& ip, double seq, double packetBytes, double timeoutMs,
                       ProbeCallback onOutcome) {
  const EchoRequest request{
      .wireSeq = static_cast<uint16_t>(requireInteger("seq", seq, 1, kMaxSafeInteger)),
      .payloadBytes =
          static_cast<int>(requireInteger("packetBytes", packetBytes, 0, kMaxPayloadBytes)),
      .timeoutMs = static_cast<int>(requireInteger("timeoutMs", timeoutMs, 1, kMaxTimeoutMs))};
  const std::lock_guard lock(callMutex_);
  if (sessionIp_ != ip) {
    throw std::invalid_argument("ip must be the address of the open session, received \"" + ip +
                                "\"");
  }
  loop_.postTask([this, request, onOutcome = std::move(onOutcome)]() mutable {
    session_->sendProbe(request, std::move(onOutcome));
  });
}

void Engine::handleNetworkChange() {
  loop_.postTask([this] {
    if (session_) {
      session_->handleNetworkChange();
      deriveDestination([] {});
    }
  });
}

void Engine::closeSession() {
  const std::lock_guard lock(callMutex_);
  sessionIp_.reset();
  loop_.postTask([this] { session_.reset(); });
}

void Engine::waitUntil(double waitId, double deadlineMs, std::function<void(bool)> onResult) {
  const int64_t id = requireInteger("waitId", waitId, 0, kMaxSafeInteger);
  if (std::isnan(deadlineMs) || std::abs(deadlineMs) > kMaxDeadlineMs) {
    throwRangeError("deadlineMs must be a number from -1e12 to 1e12", deadlineMs);
  }
  const auto deadline =
      std::chrono::ceil<Nanoseconds>(std::chrono::duration<double, std::milli>(deadlineMs));
  loop_.postTask([this, id, deadline, onResult = std::move(onResult)] {
    completeWait(id, false);
    waits_[id] = {loop_.startTimer(deadline, [this, id] { completeWait(id, true); }), onResult};
  });
}

void Engine::cancelWait(double waitId) {
  const int64_t id = requireInteger("waitId", waitId, 0, kMaxSafeInteger);
  loop_.postTask([this, id] { completeWait(id, false); });
}

void Engine::startSession(const IpAddress& address, const std::function<void(bool)>& onResult) {
  ++latestDerivationId_;
  sessionAddress_ = address;
  session_ = std::make_unique<ProbeSession>(
      address, loop_, [this](const IpAddress& destination, const Task& onReadable) {
        return openTransport(destination, loop_, onReadable);
      });
  if (!session_->ensureTransport()) {
    onResult(false);
    return;
  }
  platform::requestLocalNetworkAccess(address);
  deriveDestination([onResult] { onResult(true); });
}

void Engine::deriveDestination(Task onDerived) {
  // A LAN address must stay on Wi-Fi, also when IPv6-only cellular is the default network.
  if (!options_.derivesNat64Address || sessionAddress_.getVersion() != IpVersion::v4 ||
      sessionAddress_.isPrivateIpv4()) {
    onDerived();
    return;
  }
  const uint64_t derivationId = ++latestDerivationId_;
  resolver_.startLookup(sessionAddress_.toString(), loop_,
                        [this, derivationId, onDerived = std::move(onDerived)](
                            const std::optional<IpAddress>& derivedAddress) {
                          if (session_ && derivationId == latestDerivationId_) {
                            session_->setDestination(derivedAddress.value_or(sessionAddress_));
                          }
                          onDerived();
                        });
}

void Engine::completeWait(int64_t waitId, bool isDue) {
  const auto entry = waits_.find(waitId);
  if (entry == waits_.end()) {
    return;
  }
  const Wait wait = std::move(entry->second);
  waits_.erase(entry);
  loop_.cancelTimer(wait.timer);
  wait.onResult(isDue);
}

}  // namespace pingtone
