// The engine over standard input and output. It exits when its input ends.
#include <exception>
#include <iostream>
#include <string>

#include "CommandHandler.h"

int main() {
  std::ios::sync_with_stdio(false);
  // A tied input stream would flush the output without holding its mutex.
  std::cin.tie(nullptr);
  try {
    pingtone::CommandHandler handler(std::cout);
    for (std::string line; std::getline(std::cin, line);) {
      handler.handleLine(line);
    }
  } catch (const std::exception& error) {
    std::cerr << error.what() << '\n';
    return 1;
  }
  return 0;
}
