// The engine over standard input and output. It exits when its input ends.
// It uses system calls directly, because iostreams add measurably to the CPU time of a probe.
#include <unistd.h>

#include <array>
#include <cstdio>
#include <exception>
#include <string>
#include <string_view>

#include "CommandHandler.h"

namespace {

void writeOutput(std::string_view text) {
  while (!text.empty()) {
    const ssize_t byteCount = write(STDOUT_FILENO, text.data(), text.size());
    if (byteCount < 0) {
      return;
    }
    text.remove_prefix(static_cast<size_t>(byteCount));
  }
}

void handleInput(pingtone::CommandHandler& handler) {
  std::array<char, 4096> buffer{};
  std::string input;
  ssize_t byteCount = 0;
  while ((byteCount = read(STDIN_FILENO, buffer.data(), buffer.size())) > 0) {
    input.append(buffer.data(), static_cast<size_t>(byteCount));
    for (size_t end = input.find('\n'); end != std::string::npos; end = input.find('\n')) {
      handler.handleLine(input.substr(0, end));
      input.erase(0, end + 1);
    }
  }
}

}  // namespace

int main() {
  try {
    pingtone::CommandHandler handler(writeOutput);
    handleInput(handler);
  } catch (const std::exception& error) {
    std::fprintf(stderr, "%s\n", error.what());
    return 1;
  }
  return 0;
}
