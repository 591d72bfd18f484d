#include "support/EngineProcess.h"

#include <gtest/gtest.h>
#include <poll.h>
#include <sys/socket.h>
#include <sys/wait.h>
#include <unistd.h>

#include <array>
#include <csignal>
#include <stdexcept>

#include "support/NetworkNamespace.h"

namespace pingtone::test {

EngineProcess::EngineProcess() {
  std::array<int, 2> descriptors{};
  requireSuccess(socketpair(AF_UNIX, SOCK_STREAM | SOCK_CLOEXEC, 0, descriptors.data()),
                 "socketpair");
  channel_ = FileDescriptor(descriptors[0]);
  const FileDescriptor childChannel(descriptors[1]);
  processId_ = requireSuccess(fork(), "fork");
  if (processId_ == 0) {
    dup2(childChannel.get(), STDIN_FILENO);
    dup2(childChannel.get(), STDOUT_FILENO);
    execl(ENGINE_EXECUTABLE_PATH, ENGINE_EXECUTABLE_PATH, nullptr);
    _exit(1);
  }
}

EngineProcess::~EngineProcess() {
  resumeProcess();
  shutdown(channel_.get(), SHUT_WR);
  int status = -1;
  waitpid(processId_, &status, 0);
  EXPECT_EQ(status, 0);
}

void EngineProcess::writeLine(const std::string& line) const {
  const std::string text = line + '\n';
  requireSuccess(write(channel_.get(), text.data(), text.size()), "write");
}

std::string EngineProcess::readLine() const {
  constexpr int kReadTimeoutMs = 30000;
  std::string line;
  pollfd entry{.fd = channel_.get(), .events = POLLIN, .revents = 0};
  char character = 0;
  while (poll(&entry, 1, kReadTimeoutMs) > 0 && read(channel_.get(), &character, 1) == 1) {
    if (character == '\n') {
      return line;
    }
    line += character;
  }
  throw std::runtime_error("The engine process wrote no line");
}

void EngineProcess::suspendProcess() const {
  kill(processId_, SIGSTOP);
  waitpid(processId_, nullptr, WUNTRACED);
}

void EngineProcess::resumeProcess() const {
  kill(processId_, SIGCONT);
}

}  // namespace pingtone::test
