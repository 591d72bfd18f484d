#pragma once

#include <optional>
#include <utility>

namespace pingtone {

/** Owns a file descriptor. */
class FileDescriptor {
 public:
  FileDescriptor() = default;
  explicit FileDescriptor(int descriptor) : descriptor_(descriptor) {}
  FileDescriptor(FileDescriptor&& other) noexcept
      : descriptor_(std::exchange(other.descriptor_, -1)) {}
  FileDescriptor& operator=(FileDescriptor&& other) noexcept {
    std::swap(descriptor_, other.descriptor_);
    return *this;
  }
  ~FileDescriptor();

  [[nodiscard]] int get() const { return descriptor_; }
  [[nodiscard]] bool isValid() const { return descriptor_ >= 0; }
  void setNonBlocking() const;
  void setCloseOnExec() const;

 private:
  int descriptor_ = -1;
};

struct Pipe {
  FileDescriptor readEnd;
  FileDescriptor writeEnd;
};

/** A close-on-exec pipe with a non-blocking read end. Sets `errno` on failure. */
std::optional<Pipe> createPipe();

}  // namespace pingtone
