#pragma once

#include <sys/types.h>

#include <memory>
#include <string>
#include <vector>

#include "icmp/FileDescriptor.h"

namespace pingtone {

/** A process whose output and errors are collected. The destructor kills and reaps it. */
class ChildProcess {
 public:
  /** Returns null, with `errno` set, on failure. */
  static std::unique_ptr<ChildProcess> start(std::vector<std::string> arguments);

  ChildProcess(pid_t processId, FileDescriptor outputPipe)
      : processId_(processId), outputPipe_(std::move(outputPipe)) {}
  ~ChildProcess();

  /** Appends the available output without blocking. Returns true once the output has ended. */
  bool readOutput();
  [[nodiscard]] const std::string& getOutput() const { return output_; }
  [[nodiscard]] int getDescriptor() const { return outputPipe_.get(); }

 private:
  pid_t processId_;
  FileDescriptor outputPipe_;
  std::string output_;
};

}  // namespace pingtone
