#include "icmp/ChildProcess.h"

#include <sys/wait.h>
#include <unistd.h>

#include <array>
#include <cerrno>
#include <csignal>

#include "icmp/Platform.h"

namespace pingtone {
namespace {

constexpr size_t kMaxOutputBytes = 65536;

}  // namespace

std::unique_ptr<ChildProcess> ChildProcess::start(std::vector<std::string> arguments) {
  auto pipe = createPipe();
  if (!pipe) {
    return nullptr;
  }
  const pid_t processId = platform::spawnProcess(std::move(arguments), pipe->writeEnd.get());
  if (processId < 0) {
    return nullptr;
  }
  return std::make_unique<ChildProcess>(processId, std::move(pipe->readEnd));
}

ChildProcess::~ChildProcess() {
  if (waitpid(processId_, nullptr, WNOHANG) != 0) {
    return;
  }
  kill(processId_, SIGKILL);
  while (waitpid(processId_, nullptr, 0) < 0 && errno == EINTR) {
  }
}

bool ChildProcess::readOutput() {
  std::array<char, 1024> buffer{};
  while (output_.size() < kMaxOutputBytes) {
    const ssize_t byteCount = read(outputPipe_.get(), buffer.data(), buffer.size());
    if (byteCount <= 0) {
      return byteCount == 0 || errno != EAGAIN;
    }
    output_.append(buffer.data(), static_cast<size_t>(byteCount));
  }
  return true;
}

}  // namespace pingtone
